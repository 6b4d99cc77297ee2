import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Avatar } from '@/shared/components/display/Avatar';
import { Timestamp } from '@/shared/components/display/Timestamp';
import { Card } from '@/shared/components/layout/Card';
import { arrange, colors, highlight, radius, sizes, text } from '@/shared/theme';

export const ConversationRow = memo(function ConversationRow({ conversation, isOpen }) {
  const navigation = useNavigation();
  const { id, member, preview, lastSenderId, lastSentAt, isUnread, hasFailed } = conversation;
  const lastWords = lastSenderId === member.id ? preview : `You: ${preview}`;
  return (
    <Card
      onPress={() => navigation.navigate('Thread', { conversationId: id })}
      style={[styles.row, isOpen && highlight(colors.accent)]}
    >
      <Avatar member={member} />
      <View style={arrange.fill}>
        <View style={styles.heading}>
          <Text style={styles.name}>{member.displayName}</Text>
          {lastSentAt && <Timestamp brief instant={lastSentAt} />}
        </View>
        <View style={arrange.row}>
          <Text
            style={[
              isUnread ? text.label : text.secondary,
              arrange.fill,
              hasFailed && styles.failed,
            ]}
          >
            {hasFailed ? 'Your message wasn’t sent' : lastWords}
          </Text>
          {isUnread && <View role="img" aria-label="Unread" style={styles.unread} />}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { ...arrange.row, gap: sizes.rowGap, padding: sizes.rowGap },
  heading: { ...arrange.spread, alignItems: 'baseline', rowGap: 0 },
  name: { ...text.subheading, flexGrow: 1, flexShrink: 1, flexBasis: 90, minWidth: 0 },
  failed: { color: colors.danger },
  unread: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
});
