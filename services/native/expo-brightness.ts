import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '@/services/screen-brightness';

import { createSerialQueue } from './serial-queue';

export function createExpoBrightness(): ScreenBrightness {
  const enqueue = createSerialQueue();
  let originalLevel: number | null = null;

  async function maximize(): Promise<void> {
    originalLevel ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restore(): Promise<void> {
    if (originalLevel === null) return;
    // Setting a level on Android would keep overriding adaptive brightness.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(originalLevel);
    originalLevel = null;
  }

  return { maximize: () => enqueue(maximize), restore: () => enqueue(restore) };
}
