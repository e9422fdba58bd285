import type { ScreenBrightness } from '@/services/screen-brightness';

export interface FakeBrightness extends ScreenBrightness {
  isMaximized(): boolean;
}

export function createFakeBrightness(): FakeBrightness {
  let isMaximized = false;
  return {
    isMaximized: () => isMaximized,
    async maximize() {
      isMaximized = true;
    },
    async restore() {
      isMaximized = false;
    },
  };
}
