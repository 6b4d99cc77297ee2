export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** The longest side that a photo keeps. */
export const PHOTO_SIDE = 1600;

export const PHOTO_REFUSALS = {
  tooHeavy: 'Choose a photo of at most 10 MB.',
  tooManyPixels: 'Choose a photo of at most 50 megapixels.',
  tooDeep: 'This picture is too large as it is. Save it as a JPEG and try again.',
  unreadable: 'We couldn’t read that photo. Choose a JPEG, PNG or WebP.',
};
