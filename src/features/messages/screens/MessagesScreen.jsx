import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { KeyboardRoom } from '@/shared/components/layout/KeyboardRoom';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { messagesCopy } from '@/shared/copy/messages';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { usePageFrame } from '@/shared/hooks/usePageFrame';
import { arrange, colors, spacing } from '@/shared/theme';
import { ConversationList } from '../components/ConversationList';
import { ThreadPane } from '../components/ThreadPane';

/** Draws both Messages and Thread: a phone shows the list or a thread, and a wider screen shows both. */
export function MessagesScreen({ route }) {
  const { isPhone } = useFormFactor();
  const frame = usePageFrame();
  const openId = route.params?.conversationId;
  const list = <ConversationList openId={openId} />;
  const thread = openId ? <ThreadPane key={openId} conversationId={openId} /> : null;

  return (
    <KeyboardRoom style={arrange.fill}>
      <View style={[frame.screen, styles.panes]}>
        {!isPhone && <View style={styles.list}>{list}</View>}
        {thread}
        {!thread && isPhone && list}
        {!thread && !isPhone && (
          <View style={styles.unchosen}>
            <EmptyCard icon={Lock} {...messagesCopy.noneChosen} />
          </View>
        )}
      </View>
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  list: { width: '44%', maxWidth: 380, borderRightWidth: 1, borderColor: colors.border },
  unchosen: { ...arrange.fill, ...arrange.center, padding: spacing.lg },
});
