import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Avatar } from '@/shared/components/display/Avatar';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { arrange, sizes, text } from '@/shared/theme';
import { useBlocking } from '../hooks/useBlocking';

export function BlockedMemberRow({ member }) {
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

const styles = StyleSheet.create({
  row: { ...arrange.wrap, gap: sizes.rowGap },
  name: { ...text.subheading, flexGrow: 1, flexShrink: 1, flexBasis: 100, minWidth: 0 },
});
