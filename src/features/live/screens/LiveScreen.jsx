import { HOUR_MS, localDay } from '@fourte/rules/basics/days';
import { closeOf, liveStateAt, startOf } from '@fourte/rules/live/live';
import CalendarX from '@lucide/icons/icons/calendar-x';
import CirclePlay from '@lucide/icons/icons/circle-play';
import Clock from '@lucide/icons/icons/clock';
import Lock from '@lucide/icons/icons/lock';
import Play from '@lucide/icons/icons/play';
import Radio from '@lucide/icons/icons/radio';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { Row } from '@/shared/components/controls/Row';
import { Card } from '@/shared/components/layout/Card';
import { Columns } from '@/shared/components/layout/Columns';
import { FirstFew } from '@/shared/components/layout/FirstFew';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { liveCopy } from '@/shared/copy/live';
import { useBrowseActions } from '@/shared/hooks/useBrowseActions';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useLiveSchedule } from '@/shared/state/useLiveSchedule';
import { arrange, colors, highlight, text } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { RemindMe } from '../components/RemindMe';
import { formatStart } from '../utils/describeStart';

const FIRST_SHOWN = 5;

const EndedRow = memo(function EndedRow({ session: { title, startsAt, replayClassId } }) {
  const navigation = useNavigation();
  const day = formatDay(localDay(startsAt));
  if (!replayClassId) {
    return (
      <Row
        icon={Clock}
        iconColor={colors.textSecondary}
        title={title}
        detail={joinFacts(day, 'No replay yet')}
      />
    );
  }
  return (
    <Row
      icon={CirclePlay}
      title={title}
      detail={joinFacts(day, 'Watch the replay')}
      onPress={() => navigation.navigate('ClassDetail', { classId: replayClassId })}
    />
  );
});

/** A class that is on now or still to come. */
const LiveCard = memo(function LiveCard({ session, isLive, isSoon, entitled }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('LiveClass', { liveSessionId: session.id });
  if (session.isCanceled) {
    return (
      <Row
        icon={CalendarX}
        iconColor={colors.textSecondary}
        title={session.title}
        detail={joinFacts('Canceled', formatStart(session))}
      />
    );
  }
  return (
    <Card role="group" aria-label={session.title} style={isLive && highlight(colors.accent)}>
      <View style={arrange.tight}>
        <Text style={[text.eyebrow, { color: isLive ? colors.accent : colors.lilac }]}>
          {isLive ? 'On now' : formatStart(session)}
        </Text>
        <Text style={text.heading}>{session.title}</Text>
        <Text style={text.secondary}>
          {joinFacts(`${session.durationMin} min`, session.description)}
        </Text>
      </View>
      {isLive ? (
        <Button
          label="Join class"
          icon={entitled ? Play : Lock}
          onPress={entitled ? open : () => navigation.navigate('Paywall')}
        />
      ) : (
        <RemindMe session={session}>
          {isSoon && <Chip label="Join early" onPress={open} />}
        </RemindMe>
      )}
    </Card>
  );
});

function Schedule({ sessions }) {
  const { entitled } = useEntitlement();
  const browse = useBrowseActions();
  const now = useServerNow(1000);
  // A canceled class keeps its place until its time has passed, so that she doesn't look for it.
  const open = sessions.filter((session) => now < closeOf(session));
  const ended = sessions.filter((session) => liveStateAt(session, now) === 'ended').reverse();

  const coming = (
    <Section title="Now and next">
      {open.length === 0 && (
        <EmptyCard icon={Radio} {...liveCopy.nothingScheduled} action={browse.classes} />
      )}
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
      {ended.length === 0 && <EmptyCard icon={CirclePlay} {...liveCopy.noReplays} />}
      <FirstFew items={ended} count={FIRST_SHOWN}>
        {(shown) => shown.map((session) => <EndedRow key={session.id} session={session} />)}
      </FirstFew>
    </Section>
  );
  return <Columns first={coming} second={replays} />;
}

export function LiveScreen() {
  return (
    <Page back="phone" width="page" eyebrow="In your time zone" title="Live classes">
      <Loaded query={useLiveSchedule()}>
        {(sessions) => (
          <>
            <OfflineNotice message={liveCopy.scheduleOffline} />
            <Schedule sessions={sessions} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
