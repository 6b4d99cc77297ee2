import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Avatar } from '@/shared/components/display/Avatar';
import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { communityCopy } from '@/shared/copy/community';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { useMemberData } from '@/shared/state/useMemberData';
import { spacing, text } from '@/shared/theme';
import { MemberActions } from '../components/MemberActions';

export function MemberScreen({ route, navigation }) {
  const { memberId } = useMemberData();
  const query = useApiQuery(`/members/${encodeURIComponent(route.params.memberId)}`);

  return (
    <Page back width="form">
      {query.error?.status === 404 ? (
        <EmptyCard {...communityCopy.memberGone} />
      ) : (
        <Loaded query={query}>
          {(member) => (
            <>
              <View style={styles.portrait}>
                <Avatar member={member} size={120} />
                <Text role="heading" aria-level={1} style={styles.name}>
                  {member.displayName}
                </Text>
              </View>
              {member.id === memberId ? (
                <>
                  <Notice message={communityCopy.ownProfile} />
                  <Button label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
                </>
              ) : (
                <MemberActions member={member} />
              )}
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  name: { ...text.title, maxWidth: '100%', textAlign: 'center' },
});
