import RefreshCw from '@lucide/icons/icons/refresh-cw';
import Users from '@lucide/icons/icons/users';
import { Platform, ScrollView, StyleSheet, Text, View } from 'react-native';
import { MessagesButton } from '@/features/messages/components/MessagesButton';
import { RecentConversations } from '@/features/messages/components/RecentConversations';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Card } from '@/shared/components/layout/Card';
import { PagedList } from '@/shared/components/layout/PagedList';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { communityCopy } from '@/shared/copy/community';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { usePageFrame } from '@/shared/hooks/usePageFrame';
import { arrange, sizes, spacing, text } from '@/shared/theme';
import { NewPostRow } from '../components/NewPostRow';
import { PostCard } from '../components/PostCard';
import { useFeed } from '../hooks/usePosts';

const renderPost = ({ item }) => <PostCard post={item} />;

/** A browser has no pull to refresh. */
function RefreshButton({ query }) {
  if (Platform.OS !== 'web') return null;
  return (
    <RoundButton
      icon={RefreshCw}
      label="Refresh"
      active={query.isRefetching}
      onPress={query.refetch}
    />
  );
}

function HouseRules() {
  return (
    <Section title="House rules">
      <Card>
        {communityCopy.houseRules.map((rule) => (
          <Text key={rule} style={text.secondary}>
            {rule}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

export function CommunityScreen() {
  const { isPhone } = useFormFactor();
  const frame = usePageFrame('page');
  const feed = useFeed();

  return (
    <View style={frame.screen}>
      <View style={styles.columns}>
        <PagedList
          list={feed}
          header={
            <>
              <PageTitle
                eyebrow="Stronger together"
                title="Community"
                actions={
                  <>
                    <RefreshButton query={feed.query} />
                    <MessagesButton />
                  </>
                }
              />
              {feed.query.data && <OfflineNotice />}
              <NewPostRow posts={feed.items} />
            </>
          }
          empty={<EmptyCard icon={Users} {...communityCopy.noPosts} />}
          renderItem={renderPost}
          style={frame.column}
        />
        {!isPhone && (
          <ScrollView tabIndex={0} style={styles.aside} contentContainerStyle={styles.asideContent}>
            <RecentConversations />
            <HouseRules />
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
  },
  aside: { flexGrow: 0, width: '38%' },
  asideContent: { ...arrange.stack, paddingVertical: spacing.md, paddingRight: spacing.xl },
});
