import { commentSchema } from '@fourte/rules/schemas/community';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Composer } from '@/shared/components/forms/Composer';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { Loaded } from '@/shared/components/status/Loaded';
import { MoreStatus } from '@/shared/components/status/MoreStatus';
import { Notice } from '@/shared/components/status/Notice';
import { communityCopy } from '@/shared/copy/community';
import { useOnline } from '@/shared/hooks/useOnline';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { usePagedQuery } from '@/shared/state/usePagedQuery';
import { useServices } from '@/shared/state/useServices';
import { arrange, sizes, spacing, text } from '@/shared/theme';
import { addNewest } from '@/shared/utils/pagedCache';
import { readAgain } from '@/shared/utils/readAgain';
import { requireValid } from '@/shared/utils/requireValid';
import { useSuspension } from '../hooks/useSuspension';
import { changePost, dropPost, deleteListed, postPath } from '../utils/postCache';
import { Byline } from './Byline';
import { DeleteAction } from './DeleteAction';
import { ReportAction } from './ReportAction';

function CommentCard({ comment, post, onDelete }) {
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  return (
    <Card style={styles.comment}>
      <View style={arrange.row}>
        <Byline writing={comment} avatarSize={36} />
        {comment.authorId !== memberId && (
          <ReportAction
            thing="comment"
            path={`/comments/${comment.id}`}
            onGone={() => readAgain(queryClient, postPath(post.id))}
          />
        )}
        {[comment.authorId, post.authorId].includes(memberId) && (
          <DeleteAction thing="comment" message="This can’t be undone." onDelete={onDelete} />
        )}
      </View>
      {comment.hidden && (
        <Notice tone="warning" icon={EyeOff} message={communityCopy.commentHidden} />
      )}
      <Text selectable style={text.written}>
        {comment.text}
      </Text>
    </Card>
  );
}

/** A post's comments, newest first, with `add` and `remove`. */
function useComments(post) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = `${postPath(post.id)}/comments`;

  function recount(change) {
    changePost(queryClient, post.id, { commentCount: post.commentCount + change });
    readAgain(queryClient, postPath(post.id));
  }

  return {
    ...usePagedQuery(path, { staleTime: 0 }),
    async add(draft) {
      const comment = await api.post(path, requireValid(commentSchema, draft)).catch((error) => {
        if (error.status === 404) dropPost(queryClient, post.id);
        throw error;
      });
      addNewest(queryClient, path, comment);
      recount(1);
    },
    async remove(id) {
      await deleteListed({ api, queryClient }, { path: `/comments/${id}`, listPath: path, id });
      recount(-1);
    },
  };
}

/** Where she writes, or the reason that she can't. */
function CommentField({ post, ...composer }) {
  const { entitled } = useEntitlement();
  const suspension = useSuspension();
  if (suspension) return <Notice tone="warning" message={suspension} />;
  if (!entitled) return <PlanNotice message={communityCopy.planToComment} />;
  return <Composer label="Add a comment" draftName={`comment:${post.id}`} {...composer} />;
}

export function Comments({ post }) {
  const { query, items, loadMore, add, remove } = useComments(post);
  const online = useOnline();

  return (
    <Section title="Comments">
      {query.hasNextPage && (
        <Button
          label="Show earlier comments"
          variant="quiet"
          disabled={!online}
          busy={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
      <Loaded query={query}>
        {() => (
          <>
            <MoreStatus error={query.error} onRetry={query.refetch} />
            {items.length === 0 && <Text style={text.secondary}>{communityCopy.noComments}</Text>}
            {[...items].reverse().map((comment) => (
              <CommentCard
                key={comment.id}
                comment={comment}
                post={post}
                onDelete={() => remove(comment.id)}
              />
            ))}
          </>
        )}
      </Loaded>
      <CommentField post={post} published={items} isOff={!online} onSend={add} />
    </Section>
  );
}

const styles = StyleSheet.create({
  comment: { gap: spacing.xs, paddingVertical: sizes.rowGap },
});
