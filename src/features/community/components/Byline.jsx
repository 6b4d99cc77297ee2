import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Avatar } from '@/shared/components/display/Avatar';
import { Timestamp } from '@/shared/components/display/Timestamp';
import { arrange, sizes, text } from '@/shared/theme';
import { useShownMember } from '../hooks/useShownMember';

/** Who wrote a post or a comment, and when. It opens her profile. */
export function Byline({ writing, avatarSize }) {
  const navigation = useNavigation();
  const author = useShownMember(writing.author);
  return (
    <Tappable
      onPress={() => navigation.navigate('Member', { memberId: author.id })}
      style={styles.byline}
    >
      <Avatar member={author} size={avatarSize} />
      <View style={arrange.fill}>
        <Text style={text.label}>{author.displayName}</Text>
        <Timestamp instant={writing.createdAt} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  byline: { ...arrange.row, ...arrange.fill, gap: sizes.rowGap, minHeight: sizes.target },
});
