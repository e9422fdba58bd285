import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-provider';

/** Counts the sessions that ended since mount. A guest's sign-in does not change the count. */
export function useSignOutCount(): number {
  const { store } = useRuntime().session;
  const [signOutCount, setSignOutCount] = useState(0);

  useEffect(() => {
    return store.subscribe(({ member }, previous) => {
      if (previous.member && !member) setSignOutCount((count) => count + 1);
    });
  }, [store]);

  return signOutCount;
}
