import { notFound } from '../../services/refusal.js';

const UNLISTED = '.unlisted.jpg';

/** A link that works while the photo's post is hidden too, for its author and the instructor only. */
export const unlistedUrlOf = (mediaLinks, key) => mediaLinks.urlOf(key.replace('.jpg', UNLISTED));

/**
 * The key of the file that a signed link opens. The database decides, not the disk,
 * so that deleting or hiding a post ends its links even when no file can be moved or removed.
 */
export async function photoKeyFor({ db }, signedKey) {
  const key = signedKey.replace(UNLISTED, '.jpg');
  const [isKept, isHidden] = await Promise.all([
    db.Photo.count({ where: { key } }),
    key === signedKey && db.Post.count({ where: { photo: key, hidden: true } }),
  ]);
  if (!isKept || isHidden) throw notFound('photo');
  return key;
}
