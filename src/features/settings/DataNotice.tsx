import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Icon } from '@/components';
import { formatList } from '@/core';
import { useDataLayer } from '@/data';
import type { Stores } from '@/data/stores/createStores';
import { listUnreadableParts } from '@/data/stores/StorageRow';

/** Returns the display name of `store` while it holds unreadable data. */
function useUnreadableName(store: Stores['persistedStores'][number]): string | null {
  useEffect(() => void store.loadRecoveredText(), [store]);
  const hasUnreadableData = useStore(
    store.row.unreadableData,
    (data) => listUnreadableParts(data).length > 0,
  );
  return hasUnreadableData ? store.repository.displayName : null;
}

/** Says which stored data is partly unreadable. It renders nothing if all of it is readable. */
export function DataNotice() {
  const { presets, customDice, history, settings } = useDataLayer().stores;
  const names = [
    useUnreadableName(presets),
    useUnreadableName(customDice),
    useUnreadableName(history),
    useUnreadableName(settings),
  ].filter((name) => name !== null);
  if (names.length === 0) return null;
  return (
    <View accessible style={styles.notice}>
      <Icon name="alert-circle-outline" color="accent" />
      <View style={styles.text}>
        <AppText variant="button">{`Some of your ${formatList(names)} couldn't be read`}</AppText>
        <AppText variant="caption" color="textSecondary">
          That part is damaged or from a newer version. It is kept, and included when you export all
          data. The actions below delete it along with the rest.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 4 },
});
