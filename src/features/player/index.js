export { LivePlayer } from './components/LivePlayer';
