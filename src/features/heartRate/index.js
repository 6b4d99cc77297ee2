export { HeartRateTile } from './components/HeartRateTile';
