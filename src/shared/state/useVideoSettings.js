import { reportProblem } from '@/services/reportProblem';
import { useDeviceValue } from './useDeviceValue';

function useDeviceSwitch(key) {
  const [isOn = false, setIsOn] = useDeviceValue(key);
  return [isOn, () => setIsOn((wasOn) => !wasOn).catch(reportProblem)];
}

/** `[isOn, toggle]`, remembered on this device from one class to the next. */
export const useCaptionsSwitch = () => useDeviceSwitch('captions');

/** `[isOn, toggle]`. Data saver streams a smaller picture, and fetches nothing before she taps Play. */
export const useDataSaver = () => useDeviceSwitch('dataSaver');
