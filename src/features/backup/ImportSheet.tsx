import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, Section, Sheet, SwitchRow, type IconName } from '@/components';
import type { ImportOptions, ImportPreview } from '@/data/backup';

import { describeImport, type AdditionDescription } from './describeImport';

const CATEGORY_ICONS: Record<AdditionDescription['category'], IconName> = {
  presets: 'bookmark-outline',
  dice: 'dice-outline',
  history: 'time-outline',
};

function AdditionRow({ category, label, caption }: AdditionDescription) {
  return (
    <View accessible style={styles.addition}>
      <Icon name={CATEGORY_ICONS[category]} color="accent" />
      <View style={styles.additionText}>
        <AppText variant="button">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

interface ImportSheetProps {
  preview: ImportPreview;
  onConfirm: (options: ImportOptions) => void;
  onClose: () => void;
}

export function ImportSheet({ preview, onConfirm, onClose }: ImportSheetProps) {
  const [options, setOptions] = useState(preview.defaultOptions);
  const {
    summary,
    additions,
    conflictCaption,
    settingsCaption,
    evictionCaption,
    notes,
    hasChanges,
  } = describeImport(preview, options);
  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} style={styles.action} />
      <Button
        label="Import"
        variant="primary"
        disabled={!hasChanges}
        onPress={() => onConfirm(options)}
        style={styles.action}
      />
    </>
  );
  return (
    <Sheet
      title={preview.backup.kind === 'full' ? 'Import this backup?' : 'Import this bag?'}
      onClose={onClose}
      footer={footer}
    >
      <AppText color="textSecondary">{summary}</AppText>
      {/* First, so that a short screen never scrolls a replacement out of view. */}
      {(conflictCaption ?? settingsCaption ?? evictionCaption) !== null && (
        <Section title="Replaces, if you choose">
          {conflictCaption !== null && (
            <SwitchRow
              label="Use the file's version"
              caption={conflictCaption}
              value={options.replacesItems}
              onChange={(replacesItems) => setOptions({ ...options, replacesItems })}
            />
          )}
          {settingsCaption !== null && (
            <SwitchRow
              label="Use the file's settings"
              caption={settingsCaption}
              value={options.replacesSettings}
              onChange={(replacesSettings) => setOptions({ ...options, replacesSettings })}
            />
          )}
          {evictionCaption !== null && (
            <SwitchRow
              label="Make room in History"
              caption={evictionCaption}
              value={options.evictsOldRecords}
              onChange={(evictsOldRecords) => setOptions({ ...options, evictsOldRecords })}
            />
          )}
        </Section>
      )}
      {additions.length > 0 && (
        <Section title="Adds">
          {additions.map((addition, index) => (
            <AdditionRow key={index} {...addition} />
          ))}
        </Section>
      )}
      {notes.map((note) => (
        <AppText key={note}>{note}</AppText>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addition: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  additionText: { flex: 1, alignItems: 'flex-start' },
  action: { flexGrow: 1 },
});
