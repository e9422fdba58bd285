import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-provider';

/** Returns whether the session had expired at mount, and clears the flag so that it shows once. */
export function useSessionExpiry(): boolean {
  const { store } = useRuntime().session;
  const [wasExpired] = useState(store.getState().isExpired);

  useEffect(() => {
    store.setState({ isExpired: false });
  }, [store]);

  return wasExpired;
}
