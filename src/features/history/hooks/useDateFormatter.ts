import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/data';

import { createDateFormatter, type DateFormatter } from '../logic/recordDates';

const MINUTE_MS = 60_000;

/** Returns a formatter for the current day and time zone. Neither has a change event. */
export function useDateFormatter(): DateFormatter {
  const { getCurrentDate } = useServices();
  const isFocused = useIsFocused();
  const [formatter, setFormatter] = useState(() => createDateFormatter(getCurrentDate()));

  useEffect(() => {
    if (!isFocused) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const refreshFormatter = () => {
      const now = getCurrentDate();
      const nextFormatter = createDateFormatter(now);
      setFormatter((current) => (current.key === nextFormatter.key ? current : nextFormatter));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshFormatter, MINUTE_MS - (now.getTime() % MINUTE_MS));
    };
    refreshFormatter();
    const subscription = AppState.addEventListener('change', refreshFormatter);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [isFocused, getCurrentDate]);

  return formatter;
}
