import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { communityCopy } from '@/shared/copy/community';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { Comments } from '../components/Comments';
import { PostCard } from '../components/PostCard';
import { usePost } from '../hooks/usePosts';

export function PostScreen({ route }) {
  const { query, isGone } = usePost(route.params.postId);
  const goBack = useGoBack();

  return (
    <Page back width="page" eyebrow="Community" title="Post">
      {isGone ? (
        <EmptyCard {...communityCopy.postGone} />
      ) : (
        <Loaded query={query}>
          {(post) => (
            <>
              <OfflineNotice />
              <Columns
                key={post.id}
                first={<PostCard whole post={post} onDeleted={goBack} />}
                second={<Comments post={post} />}
              />
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}
