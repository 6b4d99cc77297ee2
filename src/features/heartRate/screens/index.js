export { MonitorsScreen } from './MonitorsScreen';
