export type HapticFeedback = 'success' | 'error' | 'selection';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}
