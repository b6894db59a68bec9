export interface DateFormatter {
  /** Differs between formatters of different days or time zones. */
  key: string;
  formatTime: (isoDate: string) => string;
  /** Returns `Today`, `Yesterday` or the date. */
  formatDay: (isoDate: string) => string;
}

/** An `Intl` format keeps the time zone of its creation, so each formatter has its own. */
export function createDateFormatter(now: Date): DateFormatter {
  const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
  const dayFormat = new Intl.DateTimeFormat(undefined, {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const today = dayFormat.format(now);
  const yesterday = dayFormat.format(new Date(now).setDate(now.getDate() - 1));
  return {
    key: `${today} ${dayFormat.resolvedOptions().timeZone}`,
    formatTime: (isoDate) => timeFormat.format(new Date(isoDate)),
    formatDay: (isoDate) => {
      const day = dayFormat.format(new Date(isoDate));
      if (day === today) return 'Today';
      return day === yesterday ? 'Yesterday' : day;
    },
  };
}
