import { createNoticeLog } from '@/features/notifications/notice-log';
import type { PlannedNotice } from '@/features/notifications/planned-notice';
import { clearNotices, reconcileNotices } from '@/features/notifications/reconcile-notices';
import { createFakeServices } from '@/test/fakes/create-fake-services';
import { MINUTE_MS } from '@/test/support/library-time';

const WARNING: PlannedNotice = {
  id: 'warning',
  title: 'Title',
  body: 'Body',
  channel: 'seat',
  target: 'home',
  fireAt: 5 * MINUTE_MS,
  deadline: 10 * MINUTE_MS,
};

function setUpNotifier() {
  const { notifier, clock, storage } = createFakeServices({ now: 0 });
  // Each call reads the log from storage, as a new process does.
  const reconcile = (plan: PlannedNotice[], clockOffsetMs = 0) =>
    reconcileNotices(plan, {
      notifier,
      log: createNoticeLog(storage),
      now: clock.now() + clockOffsetMs,
      clockOffsetMs,
      unknownChannels: [],
    });
  return { notifier, clock, storage, reconcile };
}

it('schedules an unchanged notice once', async () => {
  const { notifier, reconcile } = setUpNotifier();

  await reconcile([WARNING]);
  await reconcile([WARNING]);

  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

it('replaces a pending notice whose text changed', async () => {
  const { notifier, reconcile } = setUpNotifier();

  await reconcile([WARNING]);
  await reconcile([{ ...WARNING, title: 'New title' }]);

  expect(notifier.getPending()).toMatchObject([{ title: 'New title' }]);
});

it("converts the time to the phone's clock", async () => {
  const { notifier, reconcile } = setUpNotifier();

  await reconcile([WARNING], MINUTE_MS);

  expect(notifier.getPending()).toMatchObject([{ fireAt: 4 * MINUTE_MS }]);
});

it('cancels a notice that left the plan, and schedules it again when it returns', async () => {
  const { notifier, reconcile } = setUpNotifier();
  await reconcile([WARNING]);

  await reconcile([]);
  expect(notifier.getPending()).toEqual([]);
  await reconcile([WARNING]);

  expect(notifier.getPending()).toHaveLength(1);
});

it.each([
  [9, 1],
  [10, 0],
])('planned late, at minute %d, delivers %d notices', async (minute, expectedCount) => {
  const { notifier, clock, reconcile } = setUpNotifier();
  await clock.advance(minute * MINUTE_MS);

  await reconcile([WARNING]);

  expect(notifier.getDelivered()).toHaveLength(expectedCount);
});

describe('after a delivery', () => {
  async function deliverNotice(notice: PlannedNotice) {
    const context = setUpNotifier();
    await context.reconcile([notice]);
    await context.clock.advance(notice.fireAt);
    return context;
  }

  it('does not repeat it for the same deadline, even if it left the plan in between', async () => {
    const { notifier, reconcile } = await deliverNotice(WARNING);

    await reconcile([]);
    await reconcile([{ ...WARNING, deadline: WARNING.deadline + 1_500 }]);

    expect(notifier.getDelivered()).toHaveLength(1);
  });

  it('repeats it for a new deadline', async () => {
    const { notifier, reconcile } = await deliverNotice(WARNING);

    await reconcile([{ ...WARNING, deadline: 20 * MINUTE_MS }]);

    expect(notifier.getDelivered()).toHaveLength(2);
  });

  it('dismisses it when it no longer applies', async () => {
    const { notifier, reconcile } = await deliverNotice(WARNING);

    await reconcile([]);

    expect(notifier.getDelivered()).toMatchObject([{ isDismissed: true }]);
  });

  const outcome = { ...WARNING, fireAt: WARNING.deadline, isOutcome: true };

  it('keeps an outcome although it left the plan', async () => {
    const { notifier, reconcile } = await deliverNotice(outcome);

    await reconcile([]);

    expect(notifier.getDelivered()).toMatchObject([{ isDismissed: false }]);
  });

  it('dismisses an outcome too in clearNotices', async () => {
    const { notifier, storage } = await deliverNotice(outcome);

    await clearNotices(notifier, createNoticeLog(storage));

    expect(notifier.getDelivered()).toMatchObject([{ isDismissed: true }]);
  });
});
