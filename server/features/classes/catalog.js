import { stat } from 'node:fs/promises';
import { isExpress } from '@fourte/rules/classes/filters';
import {
  linkMoves,
  listMoves,
  movesOfClass,
  summarizeDemands,
} from '@fourte/rules/classes/linkedMoves';
import { shorterMinutesOf } from '@fourte/rules/classes/shorterVersion';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { notFound } from '../../services/refusal.js';
import { describeVideo, linksTo, NO_LINKS } from './classVideo.js';

const KEPT_CLASSES = 500;

/** The classes whose `publishedAt` has come, by the server's clock. The others don't exist for members. */
export function createCatalog(context) {
  const { db, contentCache, entitlements, media, mediaLinks, now } = context;

  // Moves are read after the classes that name them, so an import between the two can't leave one out.
  async function readMoves() {
    const rows = await db.Move.findAll({ order: ['name'], raw: true });
    return linkMoves(rows, mediaLinks.urlOf);
  }

  function toPreview({ video, captions, thumbnail, moves, exercises, ...fields }, movesById) {
    return {
      ...fields,
      ...summarizeDemands({ ...fields, exercises }, movesById),
      shorterMin: fields.shorterMin ?? shorterMinutesOf({ ...fields, moves }),
      isExpress: isExpress(fields),
      hasCaptions: Boolean(captions),
      thumbUrl: thumbnail && mediaLinks.urlOf(thumbnail),
      videoUrl: null,
    };
  }

  /** The list needs a class's steps only where the first release stored it, without its shorter lengths. */
  async function withNeededSteps(rows) {
    const id = rows.filter(({ shorterMin }) => !shorterMin).map((row) => row.id);
    const wholeRows = await db.Class.findAll({ where: { id }, raw: true });
    const wholeById = new Map(wholeRows.map((row) => [row.id, row]));
    return rows.map((row) => wholeById.get(row.id) ?? row);
  }

  async function loadClass(id) {
    const row = await db.Class.findByPk(id, { raw: true });
    if (!row) throw notFound('class');
    const movesById = await readMoves();
    const lesson = {
      ...toPreview(row, movesById),
      ...movesOfClass(row, movesById),
      ...(await describeVideo(context, row)),
    };
    return { video: row.video, captions: row.captions, lesson };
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
    listMoves: async () => listMoves(await readMoves()),

    async listClasses() {
      const time = new Date(now());
      const rows = await db.Class.findAll({
        attributes: { exclude: ['moves'] },
        where: { publishedAt: { [Op.lte]: time } },
        order: [['publishedAt', 'DESC'], 'id'],
        raw: true,
      }).then(withNeededSteps);
      const nextReleaseAt = await db.Class.min('publishedAt', {
        where: { publishedAt: { [Op.gt]: time } },
      });
      const movesById = await readMoves();
      return { value: rows.map((row) => toPreview(row, movesById)), staleAt: nextReleaseAt };
    },

    async readClass(memberId, id) {
      const { lesson, ...files } = await findPublished(id);
      const mayPlay = await entitlements.mayOpen(memberId, lesson);
      return { ...lesson, ...(mayPlay ? linksTo(context, files) : NO_LINKS) };
    },

    async readDownload(memberId, id) {
      const { video } = await findPublished(id);
      const { licenseExpiresAt } = await entitlements.require(memberId);
      const { size } = await stat(await media.locate(video));
      return { url: mediaLinks.urlOf(video), bytes: size, licenseExpiresAt };
    },
  };
}
