import { useState } from 'react';

import { ConfirmDialog, ListRow, Section } from '@/components';
import { useActions } from '@/data';

import { DataNotice } from './DataNotice';

const DATA_ACTIONS = {
  deleteHistory: {
    label: 'Delete history',
    consequence: 'Every roll in History will be deleted.',
    successMessage: 'History deleted.',
  },
  deleteCustomDice: {
    label: 'Delete custom dice',
    consequence: 'Every custom die will be deleted and removed from the pool.',
    successMessage: 'Custom dice deleted.',
  },
  deleteAllPresets: {
    label: 'Delete saved rolls',
    consequence: 'Every bag, with its saved rolls, stats and bonuses, will be deleted.',
    successMessage: 'Saved rolls deleted.',
  },
  resetSettings: {
    label: 'Reset settings',
    consequence: 'The theme, the dice set and every switch will go back to their defaults.',
    successMessage: 'Settings reset.',
  },
  deleteAllData: {
    label: 'Delete all local data',
    consequence: 'History, custom dice, saved rolls, settings and the pool will be deleted.',
    successMessage: 'All local data deleted.',
  },
} as const;

type DataActionName = keyof typeof DATA_ACTIONS;

interface DataActionDialogProps {
  actionName: DataActionName;
  onClose: () => void;
}

/** Confirms and runs one of the actions that remove stored data. */
export function DataActionDialog({ actionName, onClose }: DataActionDialogProps) {
  const actions = useActions();
  const { label, consequence, successMessage } = DATA_ACTIONS[actionName];
  const runAction = async () => {
    if (await actions[actionName]()) actions.showToast(successMessage);
  };
  return (
    <ConfirmDialog
      title={`${label}?`}
      message={`${consequence} This can't be undone.`}
      confirmLabel={actionName === 'resetSettings' ? 'Reset' : 'Delete'}
      onConfirm={() => void runAction()}
      onClose={onClose}
    />
  );
}

export function DataSection() {
  const [actionName, setActionName] = useState<DataActionName | null>(null);
  return (
    <Section title="Data">
      <DataNotice />
      {(Object.keys(DATA_ACTIONS) as DataActionName[]).map((name) => (
        <ListRow
          key={name}
          label={DATA_ACTIONS[name].label}
          icon={name === 'resetSettings' ? 'refresh' : 'trash-outline'}
          color="danger"
          onPress={() => setActionName(name)}
        />
      ))}
      {actionName && (
        <DataActionDialog actionName={actionName} onClose={() => setActionName(null)} />
      )}
    </Section>
  );
}
