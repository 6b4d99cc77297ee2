export { LiveClassScreen } from './LiveClassScreen';
export { LiveScreen } from './LiveScreen';
