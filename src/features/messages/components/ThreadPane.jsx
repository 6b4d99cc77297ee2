import ChevronLeft from '@lucide/icons/icons/chevron-left';
import UserRound from '@lucide/icons/icons/user-round';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Avatar } from '@/shared/components/display/Avatar';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { messagesCopy } from '@/shared/copy/messages';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { useConversation } from '../hooks/useConversations';
import { Thread } from './Thread';

export function ThreadPane({ conversationId }) {
  const navigation = useNavigation();
  const query = useConversation(conversationId);
  const isGone = query.error?.status === 404;
  const member = isGone ? undefined : query.data?.member;

  return (
    <View style={arrange.fill}>
      <View style={styles.header}>
        <RoundButton icon={ChevronLeft} label="Back" onPress={useGoBack()} />
        {member && (
          <>
            <Avatar member={member} size={36} />
            <Text role="heading" aria-level={1} style={styles.name}>
              {member.displayName}
            </Text>
            <RoundButton
              icon={UserRound}
              label="View profile"
              onPress={() => navigation.navigate('Member', { memberId: member.id })}
            />
          </>
        )}
      </View>
      {member ? (
        <Thread conversation={query.data} />
      ) : (
        <View style={styles.absent}>
          {isGone ? <EmptyCard {...messagesCopy.conversationGone} /> : <Loaded query={query} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...arrange.row,
    gap: sizes.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { ...text.subheading, ...arrange.fill },
  absent: { padding: spacing.md },
});
