import MessageCircle from '@lucide/icons/icons/message-circle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { CountBadge } from '@/shared/components/status/CountBadge';
import { spacing } from '@/shared/theme';
import { useMessagesBadge } from '../hooks/useConversations';

/** Opens Messages, and shows what waits there. */
export function MessagesButton() {
  const navigation = useNavigation();
  const badge = useMessagesBadge();
  return (
    <View>
      <RoundButton
        icon={MessageCircle}
        label={badge ? `Messages, ${badge.meaning}` : 'Messages'}
        onPress={() => navigation.navigate('Messages')}
      />
      {badge && <CountBadge aria-hidden badge={badge} style={styles.badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { top: -spacing.xs, right: -spacing.xs },
});
