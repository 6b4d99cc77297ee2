import { signedOut } from '../../services/refusal.js';
import { AVATAR_SQUARE, encodePhoto } from './encodePhoto.js';
import { claimPhoto, discardPhotos, storePhoto } from './photos.js';

async function swapAvatar(context, memberId, avatar) {
  const { db } = context;
  const replaced = await db.transaction(async (transaction) => {
    const member = await db.Member.findByPk(memberId, { lock: true, raw: true, transaction });
    if (!member) throw signedOut();
    if (avatar) await claimPhoto(context, memberId, avatar, transaction);
    await db.Member.update({ avatar }, { where: { id: memberId }, transaction });
    return member.avatar;
  });
  if (replaced) await discardPhotos(context, { key: replaced });
}

/** Only a small square of the upload is kept, since a feed shows many avatars at once. */
export async function setAvatar(context, memberId, photoUrl) {
  const upload = await claimPhoto(context, memberId, photoUrl);
  try {
    const square = await encodePhoto(await context.media.locate(upload), AVATAR_SQUARE);
    await swapAvatar(context, memberId, await storePhoto(context, memberId, square));
  } finally {
    await discardPhotos(context, { key: upload });
  }
}

export const removeAvatar = (context, memberId) => swapAvatar(context, memberId, null);
