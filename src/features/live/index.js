export { NextLiveRow } from './components/NextLiveRow';
