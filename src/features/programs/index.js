export { ShortOnTimeChip } from './components/ShortOnTimeChip';
export { usePlan } from './hooks/usePlan';
export {
  describeDay,
  describeProgress,
  describeWhen,
  nameOf,
  numberOfDay,
  programDayOf,
} from './utils/programWords';
