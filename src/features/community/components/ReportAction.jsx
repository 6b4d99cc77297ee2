import Flag from '@lucide/icons/icons/flag';
import { useState } from 'react';
import { IconAction } from './IconAction';
import { ReportSheet } from './ReportSheet';

/** Reports another member's `thing`, a post or a comment. Other props go to ReportSheet. */
export function ReportAction({ thing, ...sheet }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction icon={Flag} label={`Report ${thing}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReportSheet {...sheet} title={`Report this ${thing}`} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
