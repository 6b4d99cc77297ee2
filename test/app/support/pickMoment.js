import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from './openApp';

/** Opens the day or time field with this name, and chooses `moment` in the phone's own picker. */
export async function pickMoment(name, moment) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(moment);
  await tap(name);
  if (Platform.OS === 'android') return;
  const [nativePicker] = screen.UNSAFE_getAllByType(DateTimePicker).at(-1).children;
  await fireEventAsync(nativePicker, 'change', { nativeEvent: { timestamp: moment.getTime() } });
}
