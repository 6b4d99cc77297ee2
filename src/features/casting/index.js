export { CastButton } from './components/CastButton';
