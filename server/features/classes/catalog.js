import { stat } from 'node:fs/promises';
import { isExpress } from '@fourte/rules/classes/filters';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { notFound } from '../../services/refusal.js';

const KEPT_CLASSES = 500;

/** The classes whose `publishedAt` has come, by the server's clock. The others don't exist for members. */
export function createCatalog({ db, contentCache, entitlements, media, mediaLinks, now }) {
  // Moves are read after the classes that name them, so an import between the two can't leave one out.
  async function readMoves(where) {
    const moves = await db.Move.findAll({ where, order: ['name'], raw: true });
    return new Map(moves.map((move) => [move.id, move]));
  }

  function toPreview({ video, thumbnail, moves, ...fields }, movesById) {
    return {
      ...fields,
      isExpress: isExpress(fields),
      thumbUrl: mediaLinks.urlOf(thumbnail),
      videoUrl: null,
      // One list for each move that makes demands: enough to judge a class's fit without its moves.
      moveDemands: fields.moveIds
        .map((id) => movesById.get(id).demands)
        .filter((demands) => demands.length > 0),
    };
  }

  async function loadClass(id) {
    const row = await db.Class.findByPk(id, { raw: true });
    if (!row) throw notFound('class');
    const movesById = await readMoves({ id: row.moveIds });
    const moves = row.moves.map(({ moveId, ...step }) => ({
      ...step,
      move: movesById.get(moveId),
    }));
    return { video: row.video, lesson: { ...toPreview(row, movesById), moves } };
  }

  const readOpened = contentCache.keep(async () => ({
    value: new LRUCache({ max: KEPT_CLASSES }),
  }));

  async function findPublished(id) {
    const opened = await readOpened();
    const found = opened.get(id) ?? (await loadClass(id));
    opened.set(id, found);
    if (found.lesson.publishedAt > now()) throw notFound('class');
    return found;
  }

  return {
    listMoves: async () => [...(await readMoves()).values()],

    async listClasses() {
      const time = new Date(now());
      const rows = await db.Class.findAll({
        attributes: { exclude: ['moves'] },
        where: { publishedAt: { [Op.lte]: time } },
        order: [['publishedAt', 'DESC'], 'id'],
        raw: true,
      });
      const nextReleaseAt = await db.Class.min('publishedAt', {
        where: { publishedAt: { [Op.gt]: time } },
      });
      const movesById = await readMoves();
      return { value: rows.map((row) => toPreview(row, movesById)), staleAt: nextReleaseAt };
    },

    async readClass(memberId, id) {
      const { lesson, video } = await findPublished(id);
      const mayPlay = await entitlements.mayOpen(memberId, lesson);
      return { ...lesson, videoUrl: mayPlay ? mediaLinks.urlOf(video) : null };
    },

    async readDownload(memberId, id) {
      const { video } = await findPublished(id);
      const { licenseExpiresAt } = await entitlements.require(memberId);
      const { size } = await stat(await media.locate(video));
      return { url: mediaLinks.urlOf(video), bytes: size, licenseExpiresAt };
    },
  };
}
