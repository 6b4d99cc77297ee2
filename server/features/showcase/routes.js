import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { Op } from 'sequelize';
import { packedRoute } from '../../http/packedJson.js';

const DAYS_BETWEEN_BLOCKS = 14;

const SUITS_ANY_NEWCOMER = { tags: [], [Op.or]: [{ allLevels: true }, { level: 'beginner' }] };

/** What Welcome and the Paywall show. Anyone may read it, so it holds nothing that is unreleased or paid for. */
export function showcaseRoutes(context) {
  const { db, mediaLinks, now } = context;

  async function readNewestClass(isOut) {
    const findNewest = (where) =>
      db.Class.findOne({
        attributes: ['title', 'category', 'durationMin', 'level', 'allLevels', 'thumbnail'],
        where: { ...isOut, thumbnail: { [Op.ne]: null }, ...where },
        order: [
          ['publishedAt', 'DESC'],
          ['id', 'DESC'],
        ],
        raw: true,
      });
    const row = (await findNewest(SUITS_ANY_NEWCOMER)) ?? (await findNewest());
    if (!row) return null;
    const { thumbnail, ...lesson } = row;
    return { ...lesson, thumbUrl: mediaLinks.urlOf(thumbnail) };
  }

  async function readInstructor() {
    const row = await db.Instructor.findOne({ raw: true });
    if (!row) return null;
    return { name: row.name, about: row.about, photoUrl: row.photo && mediaLinks.urlOf(row.photo) };
  }

  async function readPublished(isOut, time) {
    const programs = await db.Program.findAll({
      attributes: ['title', 'blockNumber', 'publishedAt'],
      order: ['title'],
      raw: true,
    });
    const released = programs.filter(({ publishedAt }) => publishedAt <= time);
    const isFreshBlock = ({ blockNumber, publishedAt }) =>
      blockNumber && time - publishedAt <= DAYS_BETWEEN_BLOCKS * DAY_MS;
    const thisMonth = time.toISOString().slice(0, 7);
    return {
      hasMethod: released.some(({ blockNumber }) => blockNumber),
      hasNewBlocks: programs.some(isFreshBlock),
      programTitles: released.filter(({ blockNumber }) => !blockNumber).map(({ title }) => title),
      classes: await db.Class.count({ where: isOut }),
      liveClasses: await db.LiveSession.count({
        where: { startsAt: { [Op.gte]: time }, isCanceled: false },
      }),
      recipes: await db.Recipe.count({ where: { [Op.or]: [isOut, { publishedAt: null }] } }),
      mealPlans: await db.MealPlan.count({ where: { month: { [Op.gte]: thisMonth } } }),
      guides: await db.Guide.count(),
    };
  }

  return {
    'GET /showcase': packedRoute(context, async () => {
      const time = new Date(now());
      const isOut = { publishedAt: { [Op.lte]: time } };
      const value = {
        lesson: await readNewestClass(isOut),
        instructor: await readInstructor(),
        published: await readPublished(isOut, time),
      };
      return { value, staleAt: time.getTime() + MINUTE_MS };
    }),
  };
}
