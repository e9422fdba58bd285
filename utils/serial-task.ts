/**
 * Returns a function that runs `task`, one run at a time. Calls made during a run share the next
 * run, so each returned promise belongs to a run that started after the call. That promise never
 * rejects: a failed run goes to `onError`.
 */
export function createSerialTask(
  task: () => Promise<void>,
  onError: (error: Error) => void,
): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun).catch(onError);
    }
    return lastRun;
  };
}
