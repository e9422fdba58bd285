import { useStore } from 'zustand';

import type { MemberResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

/** Returns null for a guest. */
export function useMember(): MemberResponse | null {
  return useStore(useRuntime().session.store, (state) => state.member);
}
