import { METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { Text } from 'react-native';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { text } from '@/shared/theme';

const IDEAS = {
  'Two weeks a block':
    'You begin at block 1. Week one teaches you its four workouts, and week two repeats them so that you can do a little more. Each block has its own focus. A new one arrives every two weeks, and waits until you’re ready.',
  'A little more each time':
    'After a workout, you say how it felt. When you finish every rep with some to spare, we suggest more reps or the next weight that you own. Your weights carry over from block to block.',
  'Made to fit you':
    'Each workout comes with no equipment, with bands and with dumbbells. Your level sets the reps, and anything you go easy on gets a swap.',
  'Room for real life':
    'With two or three days, you take the same workouts over more weeks. A fifth day adds an optional short class. “Adjust today” fits a workout to your time, energy and equipment, or moves it to another day. A missed day waits, and a break keeps your streak when you’re ill or away.',
};

export function MethodScreen() {
  return (
    <Page
      back
      width="page"
      eyebrow="How it works"
      title="The four-day method"
      intro="Four workouts that train your whole body in under three hours a week."
    >
      <Columns
        apart
        first={METHOD_WORKOUTS.map(({ title, focus }, index) => (
          <TrainingDayRow key={title} number={index + 1} title={title} detail={focus} />
        ))}
        second={Object.entries(IDEAS).map(([title, idea]) => (
          <Section key={title} title={title}>
            <Text style={text.body}>{idea}</Text>
          </Section>
        ))}
      />
    </Page>
  );
}
