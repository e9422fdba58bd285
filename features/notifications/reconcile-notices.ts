import type { Notice, NoticeChannel, Notifier } from '@/services/notifier';

import { deleteNoticeRecord, type NoticeLog } from './notice-log';
import type { PlannedNotice } from './planned-notice';

/** A deadline that the phone estimates differs from the server's by the clock offset's error. */
const DEADLINE_TOLERANCE_MS = 5_000;

export interface ReconcileContext {
  notifier: Notifier;
  log: NoticeLog;
  /** The server's time. */
  now: number;
  clockOffsetMs: number;
  /** Channels that the plan says nothing about. Their pending notices stay. */
  unknownChannels: NoticeChannel[];
}

function isSameNotice(first: Notice, second: Notice): boolean {
  return (
    first.fireAt === second.fireAt && first.title === second.title && first.body === second.body
  );
}

async function scheduleNotice(
  planned: PlannedNotice,
  pending: Notice | undefined,
  { notifier, log, now, clockOffsetMs }: ReconcileContext,
): Promise<void> {
  const { deadline, isOutcome = false, ...content } = planned;
  const notice = { ...content, fireAt: content.fireAt - clockOffsetMs };
  const record = log.getState()[notice.id];
  const isLogged = record && Math.abs(record.deadline - deadline) <= DEADLINE_TOLERANCE_MS;
  const isSettled = pending ? isSameNotice(pending, notice) : isLogged;
  if (isSettled || deadline <= now) return;

  await notifier.schedule(notice);
  log.setState({ [notice.id]: { deadline, isOutcome, isDismissed: false } });
}

async function withdrawNotice(
  id: string,
  isPending: boolean,
  { notifier, log, now }: ReconcileContext,
): Promise<void> {
  const record = log.getState()[id];
  if (record?.isOutcome && record.deadline <= now) return;

  if (isPending) await notifier.cancel(id);
  if (!record?.isDismissed) await notifier.dismiss(id);
  // The record of a delivered notice must outlive its deadline, or the notice could fire again.
  if (record && !isPending && record.deadline > now) {
    log.setState({ [id]: { ...record, isDismissed: true } });
  } else {
    deleteNoticeRecord(log, id);
  }
}

function listKnownIds(pending: Notice[], log: NoticeLog): string[] {
  return [...new Set([...pending.map((notice) => notice.id), ...Object.keys(log.getState())])];
}

/** Makes the notifier match `plan`, and removes delivered notices that no longer apply. */
export async function reconcileNotices(
  plan: PlannedNotice[],
  context: ReconcileContext,
): Promise<void> {
  const pending = await context.notifier.listPending();
  const findPending = (id: string): Notice | undefined =>
    pending.find((notice) => notice.id === id);

  for (const id of listKnownIds(pending, context.log)) {
    if (plan.some((notice) => notice.id === id)) continue;
    const pendingNotice = findPending(id);
    if (pendingNotice && context.unknownChannels.includes(pendingNotice.channel)) continue;
    await withdrawNotice(id, pendingNotice !== undefined, context);
  }
  for (const notice of plan) await scheduleNotice(notice, findPending(notice.id), context);
}

/** Removes every pending and delivered notice. */
export async function clearNotices(notifier: Notifier, log: NoticeLog): Promise<void> {
  for (const id of listKnownIds(await notifier.listPending(), log)) {
    await notifier.cancel(id);
    await notifier.dismiss(id);
    deleteNoticeRecord(log, id);
  }
}
