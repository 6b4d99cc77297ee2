import { DAY_MS } from '@fourte/rules/basics/days';
import { sampleNutrition } from '../../dev/samples/nutrition.js';
import { classOf, moveOf } from './content.js';

/** Marks whatever needs a plan. */
export const PAID = 'with-a-plan';

const numbered = (name, count, recordAt) =>
  Array.from({ length: Math.ceil(count) }, (_, index) => ({
    ...recordAt(index),
    id: `${name}-${index}`,
  }));

/** Content of every kind, in proportion to `rows`. */
export function contentOf(rows) {
  const { recipes, guides, mealPlans } = sampleNutrition(Date.now());
  const moves = numbered('move', Math.min(rows, 24), () => moveOf());
  const [step] = classOf().moves;
  const steps = moves.map(({ id }, index) => ({ ...step, moveId: id, startSec: index * 45 }));
  return {
    moves,
    classes: numbered('class', rows / 10, () => classOf({ moves: steps })),
    programs: numbered('program', rows / 10, () => ({
      title: 'Three Weeks',
      description: 'A class a day.',
      publishedAt: classOf().publishedAt,
      days: Array.from({ length: 21 }, (_, index) => ({
        dayIndex: index + 1,
        classIds: ['class-0'],
      })),
    })),
    recipes: [
      ...recipes,
      ...numbered('recipe', rows, (index) => ({
        ...recipes[index % recipes.length],
        premium: true,
        steps: [PAID],
      })),
    ],
    guides: numbered('guide', rows / 10, () => ({
      ...guides[0],
      premium: true,
      sections: [{ heading: 'Protein', body: PAID }],
    })),
    mealPlans: numbered('meals', rows / 10, (index) => {
      const [plan] = mealPlans;
      const month = `${2100 + index}-01`;
      return index === 0 ? plan : { month, days: [{ ...plan.days[0], date: `${month}-01` }] };
    }),
    liveSessions: numbered('live', rows / 10, (index) => ({
      title: 'Strength Live',
      startsAt: new Date(Date.now() + index * DAY_MS).toISOString(),
      durationMin: 45,
    })),
  };
}

// Each of the crowd posts, likes and comments on Ana's post, and has written to her. She has blocked a tenth.
const CROWD = `
  WITH crowd AS (
    INSERT INTO members (id, email, password_hash, display_name, created_at)
    SELECT gen_random_uuid(), n || '@fourte.test', '', 'Member ' || n, now() FROM generate_series(1, $1) n
    RETURNING id
  ), talks AS (
    INSERT INTO conversations (id, first_id, second_id, message_count)
    SELECT id, LEAST(id, $2), GREATEST(id, $2), 1 FROM crowd
  ), greetings AS (
    INSERT INTO messages (id, conversation_id, position, sender_id, text, sent_at)
    SELECT id, id, 1, id, 'Hi Ana', now() FROM crowd
  ), posted AS (
    INSERT INTO posts (id, author_id, text, created_at) SELECT id, id, 'Week one done', now() FROM crowd
  ), commented AS (
    INSERT INTO comments (id, post_id, author_id, text, created_at) SELECT id, $3, id, 'Strong work', now() FROM crowd
  ), liked AS (
    INSERT INTO likes (post_id, member_id) SELECT $3, id FROM crowd
  ), blocked AS (
    INSERT INTO blocks (blocker_id, blocked_id) SELECT $2, id FROM crowd LIMIT $1 / 10
  ), thread AS (
    INSERT INTO messages (id, conversation_id, position, sender_id, text, sent_at)
    SELECT gen_random_uuid(), $4, n, $2, 'See you in class', now() FROM generate_series(2, $1) n
  )
  UPDATE conversations SET message_count = $1 WHERE id = $4`;

export const addCrowd = ({ context, ana, postId, conversationId }, size) =>
  context.db.query(CROWD, [size, ana.id, postId, conversationId]);
