import type { IconName } from '@/components/ui/icon';
import {
  SEAT_PERMISSIONS,
  type PermissionStatuses,
  type SeatPermission,
} from '@/store/permission-store';

export const STEP_COUNT = 3;

/** One page of the onboarding. Location and notifications each have a second page in their step. */
export interface PermissionPage {
  step: number;
  icon: IconName;
  /** The permission's name and purpose in the summary. */
  label: string;
  purpose: string;
  title: string;
  explanation: string;
  reassurance: { icon: IconName; title: string; subtitle: string };
  refusal: { title: string; message: string };
}

export const PERMISSION_PAGES: Record<SeatPermission, PermissionPage> = {
  bluetooth: {
    step: 1,
    icon: 'bluetooth',
    label: 'Bluetooth',
    purpose: 'Finds library beacons',
    title: 'Let your phone find the library',
    explanation:
      "Small Bluetooth beacons in the building tell Carrel you're inside, so you can book a seat.",
    reassurance: {
      icon: 'shield-checkmark',
      title: 'Only library beacons',
      subtitle: 'Nothing is sent unless you take a seat.',
    },
    refusal: {
      title: "Bluetooth isn't allowed",
      message: 'To book a seat, allow Bluetooth or Nearby devices in settings.',
    },
  },
  location: {
    step: 2,
    icon: 'location',
    label: 'Precise location',
    purpose: 'Lets the phone read beacons',
    title: 'Beacons count as location',
    explanation:
      'Your phone shows beacons only to apps with location access. Keep Precise on when it asks.',
    reassurance: {
      icon: 'lock-closed',
      title: 'Your position stays private',
      subtitle: 'Only library beacons are reported.',
    },
    refusal: {
      title: "Precise location isn't allowed",
      message: 'To book a seat, allow location and turn on Precise in settings.',
    },
  },
  backgroundLocation: {
    step: 2,
    icon: 'walk',
    label: 'Location at all times',
    purpose: 'Notices when you leave',
    title: 'Works from your pocket',
    explanation:
      'Carrel uses location to notice when you arrive and leave, even when the app is closed. Choose "Always" or "All the time".',
    reassurance: {
      icon: 'map',
      title: 'No location history',
      subtitle: "Carrel doesn't record where else you go.",
    },
    refusal: {
      title: "Location isn't allowed at all times",
      message: 'To book a seat, set location to "Always" or "All the time" in settings.',
    },
  },
  notifications: {
    step: 3,
    icon: 'notifications',
    label: 'Notifications',
    purpose: 'Seat and due-date reminders',
    title: 'Hear before you lose your seat',
    explanation:
      'Carrel warns you before your seat ends or is checked out, and when a book is nearly due.',
    reassurance: {
      icon: 'options',
      title: 'Only your seat and your books',
      subtitle: 'Choose your notices in Settings.',
    },
    refusal: {
      title: "Notifications aren't allowed",
      message: 'To book a seat, allow notifications in settings.',
    },
  },
  exactAlarms: {
    step: 3,
    icon: 'alarm',
    label: 'Alarms & reminders',
    purpose: 'Keeps warnings on time',
    title: 'Get your warnings on time',
    explanation:
      'Your phone may hold a notice back for up to an hour. Allow "Alarms & reminders" to get it on the minute.',
    reassurance: {
      icon: 'volume-mute',
      title: 'Optional, and no alarm rings',
      subtitle: 'You can book a seat either way.',
    },
    refusal: {
      title: 'Warnings may come late',
      message: 'Allow "Alarms & reminders" in settings to get them on time.',
    },
  },
};

/** The permissions that skipping `name` passes over: it and those after it in the same step. */
export function listSkippedPermissions(name: SeatPermission): SeatPermission[] {
  return SEAT_PERMISSIONS.slice(SEAT_PERMISSIONS.indexOf(name)).filter(
    (other) => PERMISSION_PAGES[other].step === PERMISSION_PAGES[name].step,
  );
}

/** The first page left to show, or null for the summary. */
export function findCurrentPermission(
  statuses: PermissionStatuses,
  skippedNames: SeatPermission[],
): SeatPermission | null {
  const isOpen = (name: SeatPermission): boolean =>
    statuses[name] !== 'granted' && !skippedNames.includes(name);
  return SEAT_PERMISSIONS.find(isOpen) ?? null;
}
