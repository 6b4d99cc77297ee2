// The browser makes room for its own keyboard.
export { View as KeyboardRoom } from 'react-native';
