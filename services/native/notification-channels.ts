import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import type { NoticeChannel } from '@/services/notifier';

const CHANNELS: Record<NoticeChannel, { name: string; importance: AndroidImportance }> = {
  seat: { name: 'Your seat', importance: AndroidImportance.HIGH },
  arrival: { name: 'Arriving at the library', importance: AndroidImportance.DEFAULT },
  loans: { name: 'Due dates', importance: AndroidImportance.DEFAULT },
};

/** Idempotent. Android 13 shows the permission prompt only once a channel exists. */
export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel)),
  );
}
