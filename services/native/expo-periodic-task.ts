import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { PeriodicTask } from '@/services/periodic-task';

import { createListenerSet } from './listener-set';

const TASK_NAME = 'periodic-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createExpoPeriodicTask(): PeriodicTask {
  const listeners = createListenerSet<void>();

  defineTask(TASK_NAME, async () => {
    await listeners.emit();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });

  return { subscribe: listeners.subscribe };
}
