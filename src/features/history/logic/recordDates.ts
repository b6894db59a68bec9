import type { RollRecord } from '@/core';

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatRecordTime(record: RollRecord): string {
  return TIME_FORMAT.format(new Date(record.createdAt));
}

function isSameDay(left: Date, right: Date): boolean {
  return left.toDateString() === right.toDateString();
}

/** Returns the heading above `records[index]`, or null if the row above is from the same day. */
export function getDayHeading(
  records: readonly RollRecord[],
  index: number,
  now: Date,
): string | null {
  const date = new Date(records[index].createdAt);
  if (index > 0 && isSameDay(date, new Date(records[index - 1].createdAt))) return null;
  if (isSameDay(date, now)) return 'Today';
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return isSameDay(date, yesterday) ? 'Yesterday' : DAY_FORMAT.format(date);
}
