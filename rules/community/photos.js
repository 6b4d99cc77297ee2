export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
// A phone's "50" or "64" megapixels are a little more than that.
export const MAX_PHOTO_PIXELS = 65_000_000;

/** The longest side that a photo keeps. */
export const PHOTO_SIDE = 1600;

export const PHOTO_REFUSALS = {
  tooHeavy: 'Choose a photo of at most 10 MB.',
  tooManyPixels: 'Choose a photo of at most 65 megapixels.',
  tooDeep: 'This picture is too large as it is. Save it as a JPEG and try again.',
  unreadable: 'We couldn’t read that photo. Choose a JPEG, PNG or WebP.',
};
