import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { Row } from '@/shared/components/controls/Row';
import { Avatar } from '@/shared/components/display/Avatar';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { communityCopy } from '@/shared/copy/community';
import { useDraft } from '@/shared/state/useDraft';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';
import { colors, sizes } from '@/shared/theme';
import { NewPostSheet } from './NewPostSheet';

export function NewPostRow() {
  const { profile } = useProfile();
  const { entitled } = useEntitlement();
  const writing = useDraft('post');
  const [isOpen, setIsOpen] = useState(false);

  if (!entitled) return <PlanNotice message={communityCopy.planToPost} />;
  return (
    <>
      <Row
        title={writing.draft.text ? 'Finish your post' : 'Write a post'}
        leading={<Avatar member={profile} size={36} />}
        trailing={<SquarePen size={sizes.icon} color={colors.accent} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NewPostSheet writing={writing} onClose={() => setIsOpen(false)} />}
    </>
  );
}
