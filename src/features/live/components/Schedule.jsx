import { HOUR_MS } from '@fourte/rules/basics/days';
import { liveStateAt, startOf } from '@fourte/rules/live/live';
import Radio from 'lucide-react-native/icons/radio';
import { Columns } from '@/shared/components/layout/Columns';
import { FirstFew } from '@/shared/components/layout/FirstFew';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { liveCopy } from '@/shared/copy/live';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { EndedRow } from './EndedRow';
import { LiveCard } from './LiveCard';

const FIRST_SHOWN = 5;

export function Schedule({ sessions }) {
  const { entitled } = useEntitlement();
  const now = useServerNow(1000);
  const hasEnded = (session) => liveStateAt(session, now) === 'ended';
  const open = sessions.filter((session) => !hasEnded(session));
  const ended = sessions.filter(hasEnded).reverse();

  const coming = (
    <Section title="Now and next">
      {open.length === 0 && <EmptyCard icon={Radio} {...liveCopy.nothingScheduled} />}
      <FirstFew items={open} count={FIRST_SHOWN}>
        {(shown) =>
          shown.map((session) => (
            <LiveCard
              key={session.id}
              session={session}
              isLive={liveStateAt(session, now) === 'live'}
              isSoon={startOf(session) - now < HOUR_MS}
              entitled={entitled}
            />
          ))
        }
      </FirstFew>
    </Section>
  );
  const replays = (
    <Section title="Replays">
      {ended.length === 0 && <EmptyCard {...liveCopy.noReplays} />}
      <FirstFew items={ended} count={FIRST_SHOWN}>
        {(shown) => shown.map((session) => <EndedRow key={session.id} session={session} />)}
      </FirstFew>
    </Section>
  );
  return <Columns first={coming} second={replays} />;
}
