import { countOf } from '@fourte/rules/basics/text';
import Heart from '@lucide/icons/icons/heart';
import MessageSquare from '@lucide/icons/icons/message-square';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/shared/components/forms/FieldError';
import { describeFailure } from '@/shared/copy/failures';
import { useOnline } from '@/shared/hooks/useOnline';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { arrange, spacing } from '@/shared/theme';
import { usePosting } from '../hooks/usePosts';
import { changePost, dropPost, postPath } from '../utils/postCache';
import { DeleteAction } from './DeleteAction';
import { IconAction } from './IconAction';
import { ReportAction } from './ReportAction';

/** A post's like as she last set it, shown before the server has answered. */
function useLike(post) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = `${postPath(post.id)}/like`;

  const { mutate, isPending, variables, error } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: path },
    mutationFn: (wanted) => (wanted ? api.put(path) : api.delete(path)),
    onSuccess: ({ isLiked, likeCount }) => changePost(queryClient, post.id, { isLiked, likeCount }),
    onError: ({ status }) => status === 404 && dropPost(queryClient, post.id),
  });

  const isLiked = isPending ? variables : post.isLiked;
  return {
    isLiked,
    count: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggle: () => mutate(!isLiked),
    failure: error && describeFailure(error),
  };
}

export function PostActions({ post, onOpen, onDeleted }) {
  const { memberId } = useMemberData();
  const online = useOnline();
  const like = useLike(post);
  const { remove } = usePosting();
  const queryClient = useQueryClient();

  return (
    <>
      <View style={styles.actions}>
        <IconAction
          role="checkbox"
          icon={Heart}
          label={`Like, ${countOf(like.count, 'like')}`}
          count={like.count}
          checked={like.isLiked}
          disabled={!online}
          onPress={like.toggle}
        />
        {onOpen && (
          <IconAction
            icon={MessageSquare}
            label={countOf(post.commentCount, 'comment')}
            count={post.commentCount}
            onPress={onOpen}
          />
        )}
        <View style={arrange.fill} />
        {post.authorId === memberId ? (
          <DeleteAction
            thing="post"
            message="Its comments and likes go with it. This can’t be undone."
            onDelete={() => remove(post.id).then(onDeleted)}
          />
        ) : (
          <ReportAction
            thing="post"
            path={postPath(post.id)}
            onGone={() => dropPost(queryClient, post.id)}
          />
        )}
      </View>
      <FieldError message={like.failure} />
    </>
  );
}

const styles = StyleSheet.create({
  // The icons line up with the text, while their targets reach into the card's padding.
  actions: { ...arrange.wrap, margin: -spacing.sm },
});
