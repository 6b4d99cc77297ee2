import { onlineManager } from '@tanstack/react-query';
import { watchPresence } from '@/services/device/presence';
import { phone } from './support/phone';

beforeEach(async () => {
  jest.useFakeTimers();
  watchPresence();
  await phone.setAppState('background');
});

test('a false “offline” in the background is put right when she returns', async () => {
  await phone.reportStaleLoss();
  expect(onlineManager.isOnline()).toBe(false);
  await phone.setAppState('active');
  expect(onlineManager.isOnline()).toBe(true);
});

test('one that comes after her return lasts five seconds, while airplane mode lasts', async () => {
  await phone.setAppState('active');
  await phone.reportStaleLoss();
  await jest.advanceTimersByTimeAsync(5000);
  expect(onlineManager.isOnline()).toBe(true);

  await phone.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(false);
});
