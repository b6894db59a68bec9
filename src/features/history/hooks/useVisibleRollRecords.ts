import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useRollRecords } from '@/data';

/** Returns the records as of the last time the screen was focused, so hidden rows never render. */
export function useVisibleRollRecords() {
  const records = useRollRecords();
  const [visibleRecords, setVisibleRecords] = useState(records);
  if (useIsFocused() && visibleRecords !== records) setVisibleRecords(records);
  return visibleRecords;
}
