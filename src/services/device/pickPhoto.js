import { PHOTO_REFUSALS } from '@fourte/rules/community/photos';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { ReadableError } from '@/lib/ReadableError';
import { photoFileOf } from './photoFile';

/** Lets her choose a photo. Resolves to `{file}`, to `{isDenied: true}`, or to `{}` if she cancels. */
export async function pickPhoto() {
  // Android's and a browser's pickers hand over one photo, and have no permission to ask for.
  if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) {
    return { isDenied: true };
  }
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch((cause) => {
    throw new ReadableError(PHOTO_REFUSALS.unreadable, { cause });
  });
  return assets ? { file: await photoFileOf(assets[0]) } : {};
}
