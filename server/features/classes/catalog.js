import { stat } from 'node:fs/promises';
import { Op } from 'sequelize';
import { notFound } from '../../services/refusal.js';

const EXPRESS_UNDER_MIN = 30;

/** The classes whose `publishedAt` has come, by the server's clock. The others don't exist for members. */
export function createCatalog({ db, contentCache, entitlements, media, mediaLinks, now }) {
  const readMoves = contentCache.keep(async () => {
    const moves = await db.Move.findAll({ order: ['name'], raw: true });
    return { value: new Map(moves.map((move) => [move.id, move])) };
  });

  function toPreview({ video, thumbnail, moves, ...fields }, movesById) {
    return {
      ...fields,
      isExpress: fields.durationMin < EXPRESS_UNDER_MIN,
      thumbUrl: mediaLinks.urlOf(thumbnail),
      videoUrl: null,
      // One list for each move that makes demands: enough to judge a class's fit without its moves.
      moveDemands: fields.moveIds
        .map((id) => movesById.get(id).demands)
        .filter((demands) => demands.length > 0),
    };
  }

  async function findPublished(id) {
    const row = await db.Class.findByPk(id, { raw: true });
    if (!row || row.publishedAt > now()) throw notFound('class');
    return row;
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
      return { classes: rows.map((row) => toPreview(row, movesById)), nextReleaseAt };
    },

    async readClass(memberId, id) {
      const row = await findPublished(id);
      const movesById = await readMoves();
      return {
        ...toPreview(row, movesById),
        videoUrl: (await entitlements.mayOpen(memberId, row)) ? mediaLinks.urlOf(row.video) : null,
        moves: row.moves.map(({ moveId, ...step }) => ({ ...step, move: movesById.get(moveId) })),
      };
    },

    async readDownload(memberId, id) {
      const { video } = await findPublished(id);
      const { licenseExpiresAt } = await entitlements.require(memberId);
      const { size } = await stat(await media.locate(video));
      return { url: mediaLinks.urlOf(video), bytes: size, licenseExpiresAt };
    },
  };
}
