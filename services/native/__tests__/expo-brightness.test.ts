import * as Brightness from 'expo-brightness';

import { createExpoBrightness } from '@/services/native/expo-brightness';

jest.mock('expo-brightness');

const SYSTEM_LEVEL = 0.4;
let level: number;

beforeEach(() => {
  level = SYSTEM_LEVEL;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => level);
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
    level = value;
  });
  jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
    level = SYSTEM_LEVEL;
  });
});

it('raises the level to the maximum', async () => {
  await createExpoBrightness().maximize();

  expect(level).toBe(1);
});

it('restores the original level after maximize was called twice', async () => {
  const brightness = createExpoBrightness();

  await brightness.maximize();
  await brightness.maximize();
  await brightness.restore();

  expect(level).toBe(SYSTEM_LEVEL);
});

it('restores the original level when the calls overlap', async () => {
  const { maximize, restore } = createExpoBrightness();

  await Promise.all([maximize(), restore(), maximize(), restore()]);

  expect(level).toBe(SYSTEM_LEVEL);
});
