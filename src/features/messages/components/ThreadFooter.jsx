import Ban from 'lucide-react-native/icons/ban';
import { Composer } from '@/shared/components/forms/Composer';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { Notice } from '@/shared/components/status/Notice';
import { messagesCopy } from '@/shared/copy/messages';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useBlocking } from '../hooks/useBlocking';

/** Where she writes, or the reason that she can't. */
export function ThreadFooter({ conversation: { id, member }, canSend, onSend }) {
  const { entitled } = useEntitlement();
  const { unblocking } = useBlocking(member.id);

  if (member.isBlocked) {
    return (
      <Notice
        icon={Ban}
        message={unblocking.failure ?? `You blocked ${member.displayName}.`}
        action={{ label: 'Unblock', disabled: unblocking.busy, onPress: unblocking.run }}
      />
    );
  }
  if (!entitled) return <PlanNotice message={messagesCopy.planNeeded} />;
  return <Composer label="Message" draftName={`message:${id}`} isOff={!canSend} onSend={onSend} />;
}
