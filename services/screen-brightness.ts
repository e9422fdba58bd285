export interface ScreenBrightness {
  maximize(): Promise<void>;
  /** Undoes `maximize`. Call it before the app leaves the foreground too: iOS keeps the level. */
  restore(): Promise<void>;
}
