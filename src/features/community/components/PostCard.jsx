import { clamp } from '@fourte/rules/basics/numbers';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Picture } from '@/shared/components/display/Picture';
import { Card } from '@/shared/components/layout/Card';
import { Notice } from '@/shared/components/status/Notice';
import { communityCopy } from '@/shared/copy/community';
import { arrange, radius, text } from '@/shared/theme';
import { Byline } from './Byline';
import { PostActions } from './PostActions';

const FOLDED_LINES = 8;
const isLong = (words) => words.length > 600 || words.split('\n').length > FOLDED_LINES;

/** In the feed, a long post is folded and a tall photo cropped. On its own page it is `whole`. */
export const PostCard = memo(function PostCard({ post, whole, onDeleted }) {
  const navigation = useNavigation();
  const open = whole ? undefined : () => navigation.navigate('Post', { postId: post.id });
  const isFolded = !whole && isLong(post.text);

  return (
    <Card role="article">
      <View style={arrange.row}>
        <Byline writing={post} />
      </View>
      {post.hidden && <Notice tone="warning" icon={EyeOff} message={communityCopy.postHidden} />}
      <Text
        selectable={whole}
        numberOfLines={isFolded ? FOLDED_LINES : undefined}
        style={text.written}
      >
        {post.text}
      </Text>
      {isFolded && <Button label="Read more" variant="quiet" onPress={open} />}
      {post.photoUrl && (
        <Picture
          uri={post.photoUrl}
          label={`Photo from ${post.author.displayName}`}
          style={[styles.photo, { aspectRatio: clamp(post.photoRatio, whole ? 0.4 : 1, 3) }]}
        />
      )}
      <PostActions post={post} onOpen={open} onDeleted={onDeleted} />
    </Card>
  );
});

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.md },
});
