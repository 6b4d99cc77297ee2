import Ban from '@lucide/icons/icons/ban';
import Flag from '@lucide/icons/icons/flag';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useBlocking } from '@/features/messages/hooks/useBlocking';
import { useStartConversation } from '@/features/messages/hooks/useConversations';
import { Button } from '@/shared/components/controls/Button';
import { Avatar } from '@/shared/components/display/Avatar';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { communityCopy } from '@/shared/copy/community';
import { messagesCopy } from '@/shared/copy/messages';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { useMemberData } from '@/shared/state/useMemberData';
import { spacing, text } from '@/shared/theme';
import { ReportSheet } from '../components/ReportSheet';
import { useShownMember } from '../hooks/useShownMember';

function MemberActions({ member: { id, displayName, isBlocked } }) {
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

export function MemberScreen({ route, navigation }) {
  const { memberId } = useMemberData();
  const query = useApiQuery(`/members/${encodeURIComponent(route.params.memberId)}`);
  const member = useShownMember(query.data);

  return (
    <Page back width="form">
      {query.error?.status === 404 ? (
        <EmptyCard {...communityCopy.memberGone} />
      ) : (
        <Loaded query={query}>
          {() => (
            <>
              <View style={styles.portrait}>
                <Avatar member={member} size={120} />
                <Text role="heading" aria-level={1} style={styles.name}>
                  {member.displayName}
                </Text>
              </View>
              {member.id === memberId ? (
                <>
                  <Notice message={communityCopy.ownProfile} />
                  <Button label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
                </>
              ) : (
                <MemberActions member={member} />
              )}
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  name: { ...text.title, maxWidth: '100%', textAlign: 'center' },
});
