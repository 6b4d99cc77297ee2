import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useBlocking } from '@/features/messages/hooks/useBlocking';
import { useStartConversation } from '@/features/messages/hooks/useConversations';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { Notice } from '@/shared/components/status/Notice';
import { messagesCopy } from '@/shared/copy/messages';
import { ReportSheet } from './ReportSheet';

export function MemberActions({ member: { id, displayName, isBlocked } }) {
  const conversation = useStartConversation(id);
  const { block, unblocking } = useBlocking(id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      {isBlocked ? (
        <>
          <Notice icon={Ban} message={`Blocked. ${messagesCopy.blockMeans}`} />
          <Button label="Unblock" busy={unblocking.busy} onPress={unblocking.run} />
          <FieldError message={unblocking.failure} />
        </>
      ) : (
        <>
          <Button
            label="Message"
            icon={MessageCircle}
            busy={conversation.busy}
            onPress={conversation.run}
          />
          <FieldError message={conversation.failure} />
          <Button label="Block" icon={Ban} variant="secondary" onPress={() => setSheet('block')} />
        </>
      )}
      <Button label="Report" icon={Flag} variant="secondary" onPress={() => setSheet('report')} />

      {sheet === 'block' && (
        <ConfirmSheet
          destructive
          title={`Block ${displayName}?`}
          message={messagesCopy.blockWarning}
          confirmLabel="Block member"
          onConfirm={block}
          onClose={closeSheet}
        />
      )}
      {sheet === 'report' && (
        <ReportSheet title={`Report ${displayName}`} path={`/members/${id}`} onClose={closeSheet} />
      )}
    </>
  );
}
