import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

export interface NoticeRecord {
  deadline: number;
  isOutcome: boolean;
  isDismissed: boolean;
}

/** The notice last scheduled under each id. One that is logged and not pending was delivered. */
export type NoticeLog = StoreApi<Record<string, NoticeRecord>>;

export function createNoticeLog(storage: KeyValueStorage): NoticeLog {
  return createStore<Record<string, NoticeRecord>>()(
    persist(() => ({}), {
      name: 'notice-log',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}

export function deleteNoticeRecord(log: NoticeLog, id: string): void {
  const otherRecords = Object.entries(log.getState()).filter(([recordId]) => recordId !== id);
  log.setState(Object.fromEntries(otherRecords), true);
}
