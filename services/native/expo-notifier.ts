import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { z } from 'zod/v3';

import type { Clock } from '@/services/clock';
import type { Notice, NoticeTarget, Notifier } from '@/services/notifier';
import type { KeyValueStorage } from '@/services/storage';
import type { Unsubscribe } from '@/services/subscription';

import { createNotificationChannels } from './notification-channels';

const INSTALLATION_ID_KEY = 'installation-id';

// iOS truncates a date to whole seconds and throws if that has passed; Android drops the notice.
const MIN_SCHEDULE_DELAY_MS = 2_000;

// The fire time travels in `data` because iOS reports a date trigger back as a time interval.
const noticeDataSchema = z.object({
  fireAt: z.number(),
  channel: z.enum(['seat', 'arrival', 'loans']),
  target: z.enum(['home', 'seats', 'loans', 'holds']),
});

function buildTrigger(notice: Notice, now: number): Notifications.NotificationTriggerInput {
  if (notice.fireAt - now < MIN_SCHEDULE_DELAY_MS) return { channelId: notice.channel };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: notice.fireAt,
    channelId: notice.channel,
  };
}

function parseNotice({ identifier, content }: Notifications.NotificationRequest): Notice | null {
  const { data } = noticeDataSchema.safeParse(content.data);
  if (!data) return null;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', ...data };
}

function subscribeToTaps(listener: (target: NoticeTarget) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const notice = parseNotice(response.notification.request);
    if (notice) listener(notice.target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoNotifier(storage: KeyValueStorage, clock: Clock): Notifier {
  // Without a handler, a notice that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(notice) {
      const { id, title, body, ...data } = notice;
      await createNotificationChannels();
      // On Android an immediate notice does not replace a pending one with the same id.
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: buildTrigger(notice, clock.now()),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismiss: Notifications.dismissNotificationAsync,
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(parseNotice).filter((notice) => notice !== null);
    },
    async registerToken() {
      const installationId = storage.getItem(INSTALLATION_ID_KEY) ?? randomUUID();
      storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },
    subscribeToTaps,
  };
}
