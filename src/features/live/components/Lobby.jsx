import { HOUR_MS } from '@fourte/rules/basics/days';
import { describeWait, liveStateAt, startOf } from '@fourte/rules/live/live';
import Play from '@lucide/icons/icons/play';
import Radio from '@lucide/icons/icons/radio';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { liveCopy } from '@/shared/copy/live';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { arrange, colors, spacing, text } from '@/shared/theme';
import { joinFacts, formatSeconds } from '@/shared/utils/format';
import { formatStart } from '../utils/describeStart';
import { RemindMe } from './RemindMe';

const HEADLINES = { live: 'Starting any moment', ...liveCopy.closed };

function Countdown({ wait }) {
  return (
    <View style={arrange.center}>
      <Text style={text.eyebrow}>Starts in</Text>
      <Text role="timer" style={[text.figureLarge, styles.centered]}>
        {wait < HOUR_MS ? formatSeconds(wait / 1000) : describeWait(wait)}
      </Text>
    </View>
  );
}

function adviceFor(state, { replayClassId }, entitled) {
  if (state === 'canceled') return 'We’re sorry. The schedule has what’s coming up next.';
  if (state === 'ended') {
    return replayClassId ? 'The replay is ready when you are.' : 'There’s no replay yet.';
  }
  return entitled
    ? 'Stay here, and the class will start by itself.'
    : 'Live classes come with every Fourte plan.';
}

/** A live class while there is nothing to play: before it, without a plan, or after it. */
export function Lobby({ session }) {
  const navigation = useNavigation();
  const { entitled } = useEntitlement();
  const now = useServerNow(1000);
  const state = liveStateAt(session, now);
  const isClosed = state in liveCopy.closed;
  const { title, description, durationMin, replayClassId } = session;
  // A phone that locked itself while she warmed up would miss the start.
  useKeepAwake('lobby', { suppressDeactivateWarnings: true });

  return (
    <>
      <PageTitle
        eyebrow={formatStart(session)}
        title={title}
        intro={joinFacts(`${durationMin} min`, description)}
      />
      <Card style={styles.stage}>
        <Disc icon={Radio} color={isClosed ? undefined : colors.accent} size={64} />
        {state === 'scheduled' ? (
          <Countdown wait={startOf(session) - now} />
        ) : (
          <Text style={[text.heading, styles.centered]}>
            {state === 'live' && !entitled ? 'On now' : HEADLINES[state]}
          </Text>
        )}
        <Text style={[text.secondary, styles.centered]}>{adviceFor(state, session, entitled)}</Text>
        {state === 'scheduled' && <RemindMe session={session} />}
      </Card>
      {state === 'canceled' && (
        <Button label="See the schedule" onPress={() => navigation.popTo('Live')} />
      )}
      {!isClosed && !entitled && (
        <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
      )}
      {state === 'ended' && replayClassId && (
        <Button
          label="Watch the replay"
          icon={Play}
          onPress={() => navigation.replace('ClassDetail', { classId: replayClassId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { ...arrange.center, gap: spacing.md, paddingVertical: spacing.xxl },
  centered: { textAlign: 'center' },
});
