import { useState } from 'react';

import { AppText, ClearButton, IconButton, ScreenFrame } from '@/components';
import { MAX_HISTORY_LENGTH, type RollRecord } from '@/core';
import { useActions } from '@/data';
import { HistoryList, useVisibleRollRecords } from '@/features/history';
import { DataActionDialog } from '@/features/settings';

import { useAppNavigation } from './routes';

export function HistoryScreen() {
  const navigation = useAppNavigation();
  const { rerollRecord } = useActions();
  const records = useVisibleRollRecords();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleReroll = (record: RollRecord) => {
    navigation.navigate('Roll');
    rerollRecord(record);
  };

  return (
    <ScreenFrame
      title="History"
      titleAccessory={
        <AppText testID="history-count" variant="captionStrong" color="textSecondary">
          {`${records.length} / ${MAX_HISTORY_LENGTH}`}
        </AppText>
      }
      actions={
        <>
          <IconButton
            icon="bar-chart-outline"
            label="Fairness"
            color="accent"
            onPress={() => navigation.navigate('Fairness')}
          />
          <ClearButton
            label="Clear all"
            disabled={records.length === 0}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <HistoryList records={records} onReroll={handleReroll} />
      {isConfirming && (
        <DataActionDialog actionName="deleteHistory" onClose={() => setIsConfirming(false)} />
      )}
    </ScreenFrame>
  );
}
