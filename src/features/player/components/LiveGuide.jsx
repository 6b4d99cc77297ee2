import { MINUTE_MS } from '@fourte/rules/basics/days';
import { describeWait, startOf } from '@fourte/rules/live/live';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Radio from '@lucide/icons/icons/radio';
import { Text, View } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { ProgressBar } from '@/shared/components/status/ProgressBar';
import { liveCopy } from '@/shared/copy/live';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { arrange, text } from '@/shared/theme';
import { formatTime } from '@/shared/utils/format';
import { useClassmates } from '../hooks/useClassmates';

const CLOCK_STEP_MS = 5000;

/** By the schedule, which a class that began late runs past. */
function TimeLeftCard({ session }) {
  const lengthMs = session.durationMin * MINUTE_MS;
  const endsAt = startOf(session) + lengthMs;
  const leftMs = Math.min(lengthMs, endsAt - useServerNow(CLOCK_STEP_MS));
  return (
    <Card>
      <View style={arrange.spread}>
        <Text style={text.figure}>
          {leftMs > 0 ? `${describeWait(leftMs)} left` : 'Almost there'}
        </Text>
        {leftMs > 0 && <Text style={text.secondary}>Until about {formatTime(endsAt)}</Text>}
      </View>
      <ProgressBar label="Class so far" share={1 - leftMs / lengthMs} />
    </Card>
  );
}

/** Stands in the Player in place of her moves: the time left and who is training with her, or that the class is over. */
export function LiveGuide({ session, children }) {
  const { id, durationMin, state } = session;
  const closed = liveCopy.closed[state];
  const otherCount = useClassmates(id, !closed);
  return (
    <Section title={`Live class · ${durationMin} min`}>
      {!closed && <TimeLeftCard session={session} />}
      {closed ? (
        <Row icon={CircleCheck} title={closed} detail="Tap Finish to log what you did." />
      ) : (
        <Row
          icon={Radio}
          title={liveCopy.company(otherCount)}
          detail="Go at your own pace, and rest whenever you need to. Tap Finish to log it."
        />
      )}
      {children}
    </Section>
  );
}
