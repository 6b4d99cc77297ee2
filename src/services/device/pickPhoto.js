import { PHOTO_REFUSALS } from '@fourte/rules/community/photos';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ReadableError } from '@/lib/ReadableError';
import { photoFileOf } from './photoFile';

/**
 * Resolves to the photo that she chooses, as a form's file, or to null if she cancels.
 * Every system's picker hands over just that photo, so there is no permission to ask for.
 */
export async function pickPhoto() {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets ? await photoFileOf(assets[0]) : null;
  } catch (cause) {
    throw new ReadableError(PHOTO_REFUSALS.unreadable, { cause });
  }
}
