export const LIBRARY_TIME_ZONE = 'Asia/Seoul';

/** Every test and screenshot starts at this instant, a Wednesday morning. */
export const START_TIME = Date.parse('2027-03-10T10:00:00+09:00');

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
