import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { IconAction } from './IconAction';

/** Deletes her own `thing`, a post or a comment, after asking. */
export function DeleteAction({ thing, message, onDelete }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconAction icon={Trash} label={`Delete ${thing}`} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={`Delete this ${thing}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
