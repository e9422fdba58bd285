import { getCalendarDate, type CalendarDate } from '@/utils/dates';

import { useLibraryTimeZone } from './use-library-time-zone';
import { useNow } from './use-now';

/** Returns the current date at the library, whatever the phone's time zone. */
export function useToday(): CalendarDate {
  return getCalendarDate(useNow(), useLibraryTimeZone());
}
