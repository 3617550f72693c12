import dayjs from 'dayjs';

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function formatIsoDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}
