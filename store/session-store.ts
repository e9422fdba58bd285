import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MemberResponse } from '@/lib/api-types.generated';
import type { KeyValueStorage } from '@/services/storage';

export interface SessionState {
  /** Stored apart from the tokens, so that it is readable offline and with a locked keychain. */
  member: MemberResponse | null;
  /** The session ended without the member's action, and Sign-in has not said so yet. */
  isExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(storage: KeyValueStorage): SessionStore {
  return createStore<SessionState>()(
    persist((): SessionState => ({ member: null, isExpired: false }), {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
