import type { Unsubscribe } from './subscription';

/** The screen that a tap on a notice opens. */
export type NoticeTarget = 'home' | 'seats' | 'loans' | 'holds';

/** The Android notification channel, which members can silence separately. */
export type NoticeChannel = 'seat' | 'arrival' | 'loans';

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the phone's clock. A time that is not in the future delivers at once. */
  fireAt: number;
  channel: NoticeChannel;
  target: NoticeTarget;
}

export interface Notifier {
  /** Replaces a pending notice with the same id. */
  schedule(notice: Notice): Promise<void>;
  /** Cancels the pending notice. A delivered one stays in the notification center. */
  cancel(id: string): Promise<void>;
  /** Removes the delivered notice from the notification center. */
  dismiss(id: string): Promise<void>;
  /** Notices that are scheduled and not yet delivered, including those of an earlier process. */
  listPending(): Promise<Notice[]>;
  /** Returns an id that is stable for this installation. There is no push vendor. */
  registerToken(): Promise<string>;
  /** The tap that launched the app is delivered once, to the first subscriber. */
  subscribeToTaps(listener: (target: NoticeTarget) => void): Unsubscribe;
}
