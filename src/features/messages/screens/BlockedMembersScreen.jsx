import Ban from '@lucide/icons/icons/ban';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Avatar } from '@/shared/components/display/Avatar';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { messagesCopy } from '@/shared/copy/messages';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { arrange, sizes, text } from '@/shared/theme';
import { BLOCKS_PATH, useBlocking } from '../hooks/useBlocking';

function BlockedMemberRow({ member }) {
  const { unblocking } = useBlocking(member.id);
  return (
    <Card>
      <View style={styles.row}>
        <Avatar member={member} />
        <Text style={styles.name}>{member.displayName}</Text>
        <Chip
          label="Unblock"
          spokenLabel={`Unblock ${member.displayName}`}
          disabled={unblocking.busy}
          onPress={unblocking.run}
        />
      </View>
      <FieldError message={unblocking.failure} />
    </Card>
  );
}

export function BlockedMembersScreen() {
  const query = useApiQuery(BLOCKS_PATH);
  return (
    <Page
      back
      width="form"
      eyebrow="Settings"
      title="Blocked members"
      intro={query.data?.length > 0 && messagesCopy.blockMeans}
    >
      <Loaded query={query}>
        {(members) =>
          members.length === 0 ? (
            <EmptyCard icon={Ban} {...messagesCopy.noBlocks} />
          ) : (
            members.map((member) => <BlockedMemberRow key={member.id} member={member} />)
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.wrap, gap: sizes.rowGap },
  name: { ...text.subheading, flexGrow: 1, flexShrink: 1, flexBasis: 100, minWidth: 0 },
});
