import type { AppLifecycle } from '@/services/app-lifecycle';
import type { Clock } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscription';

type TimerCallback = () => void | Promise<void>;

interface Timer {
  callback: TimerCallback;
  dueAt: number;
  intervalMs: number | null;
}

export interface SimulatedClock extends Clock {
  setTimeout(callback: TimerCallback, delayMs: number): Unsubscribe;
  setInterval(callback: TimerCallback, intervalMs: number): Unsubscribe;
  /**
   * Moves time forward in steps that end at each timeout, and awaits the callbacks that are due.
   * An interval fires once per step. `beforeStep` lets the caller move the server's clock along.
   */
  advance(durationMs: number, beforeStep?: (stepMs: number) => Promise<unknown>): Promise<void>;
}

/** A clock that moves only through `advance`. */
export function createSimulatedClock(startTime: number): SimulatedClock {
  let now = startTime;
  const timers = new Set<Timer>();

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function getTimeToNextTimeout(): number {
    const timeouts = [...timers].filter((timer) => timer.intervalMs === null);
    return Math.max(0, Math.min(...timeouts.map((timer) => timer.dueAt - now)));
  }

  async function runDueTimers(): Promise<void> {
    for (const timer of [...timers].sort((first, second) => first.dueAt - second.dueAt)) {
      if (timer.dueAt > now || !timers.has(timer)) continue;
      if (timer.intervalMs === null) timers.delete(timer);
      else timer.dueAt = now + timer.intervalMs;
      await timer.callback();
    }
  }

  return {
    now: () => now,
    setTimeout: (callback, delayMs) =>
      addTimer({ callback, dueAt: now + delayMs, intervalMs: null }),
    setInterval: (callback, intervalMs) =>
      addTimer({ callback, dueAt: now + intervalMs, intervalMs }),
    async advance(durationMs, beforeStep) {
      let remainingMs = durationMs;
      do {
        const stepMs = Math.min(remainingMs, getTimeToNextTimeout());
        await beforeStep?.(stepMs);
        now += stepMs;
        remainingMs -= stepMs;
        await runDueTimers();
      } while (remainingMs > 0);
    },
  };
}

/** The app's view of `clock`: as in a suspended process, its timers wait for the foreground. */
export function createAppClock(clock: SimulatedClock, lifecycle: AppLifecycle): SimulatedClock {
  return {
    ...clock,
    setInterval: (callback, intervalMs) =>
      clock.setInterval(() => (lifecycle.isForeground() ? callback() : undefined), intervalMs),
    setTimeout(callback, delayMs) {
      let cancel = clock.setTimeout(() => {
        if (lifecycle.isForeground()) return callback();
        cancel = lifecycle.subscribe((isForeground) => {
          if (!isForeground) return;
          cancel();
          void callback();
        });
      }, delayMs);
      return () => cancel();
    },
  };
}
