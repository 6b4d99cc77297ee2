import sharp from 'sharp';

/** A plain picture, as a sharp pipeline that still needs its format. */
export const pictureOf = (width = 60, height = 40, noise) =>
  sharp({ create: { width, height, channels: 3, background: '#B79CFF', noise } });

/** The body of `POST /media`. */
export function formOf(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads a small photo as `member`, and returns its link. */
export async function uploadPhoto(member) {
  return (await member.ask('POST /media', formOf(await pictureOf().jpeg().toBuffer()))).url;
}
