/**
 * Returns a function that runs `task`, one run at a time. Calls made during a run share the next
 * run, so each returned promise belongs to a run that started after the call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
