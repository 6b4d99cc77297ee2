import Ban from 'lucide-react-native/icons/ban';
import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { messagesCopy } from '@/shared/copy/messages';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { BlockedMemberRow } from '../components/BlockedMemberRow';
import { BLOCKS_PATH } from '../hooks/useBlocking';

export function BlockedMembersScreen() {
  const query = useApiQuery(BLOCKS_PATH);
  return (
    <Page
      back
      width="form"
      eyebrow="Settings"
      title="Blocked members"
      intro={query.data?.length > 0 && messagesCopy.blockMeans}
    >
      <Loaded query={query}>
        {(members) =>
          members.length === 0 ? (
            <EmptyCard icon={Ban} {...messagesCopy.noBlocks} />
          ) : (
            members.map((member) => <BlockedMemberRow key={member.id} member={member} />)
          )
        }
      </Loaded>
    </Page>
  );
}
