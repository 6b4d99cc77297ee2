import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { arrange, colors, radius, sizes, spacing, text } from '@/shared/theme';
import { useConversations } from '../hooks/useConversations';

/** Opens Messages, and shows how many conversations are unread. */
export function MessagesButton() {
  const navigation = useNavigation();
  const { unreadCount } = useConversations();
  return (
    <View>
      <RoundButton
        icon={MessageCircle}
        label={unreadCount > 0 ? `Messages, ${unreadCount} unread` : 'Messages'}
        onPress={() => navigation.navigate('Messages')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text style={styles.count}>{unreadCount}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...arrange.center,
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  count: { ...text.captionStrong, color: colors.onColor },
});
