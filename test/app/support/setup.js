import './libraries';
import { format } from 'node:util';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { phone, resetPhone } from './phone';

configure({ asyncUtilTimeout: 15_000 });

// Any error or warning fails its test. A test that expects one spies on the console itself.
const complaints = [];
console.error = console.warn = (...parts) => complaints.push(format(...parts));

// The app's stores and timers update it on their own time, as they do on a phone.
const isAboutAct = (complaint) => complaint.includes('act(...)');

beforeEach(resetPhone);

afterEach(async () => {
  await cleanupAsync();
  // Offline, the app would go on looking for a network.
  await phone.setOnline(true);
  jest.useRealTimers();
  expect(complaints.splice(0).filter((complaint) => !isAboutAct(complaint))).toEqual([]);
});
