import { executeTask } from './native-module-fakes';

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';

import { createExpoPeriodicTask } from '@/services/native/expo-periodic-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it('registers the task with a 15 minute interval', () => {
  createExpoPeriodicTask();

  expect(registerTaskAsync).toHaveBeenCalledWith('periodic-sync', { minimumInterval: 15 });
});

it('finishes the task after the listener', async () => {
  let isListenerFinished = false;
  createExpoPeriodicTask().subscribe(async () => {
    await new Promise(setImmediate);
    isListenerFinished = true;
  });

  expect(await executeTask('periodic-sync', {})).toBe(BackgroundTaskResult.Success);
  expect(isListenerFinished).toBe(true);
});
