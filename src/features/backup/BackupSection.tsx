import { StyleSheet } from 'react-native';

import { Button, ConfirmDialog, ErrorText, ListRow, Section, Sheet } from '@/components';
import { formatList } from '@/core';

import { ImportSheet } from './ImportSheet';
import { ShareCollectionSheet } from './ShareCollectionSheet';
import { useBackupFlow } from './useBackupFlow';

export function BackupSection() {
  const { dialog, closeDialog, ...flow } = useBackupFlow();
  return (
    <Section title="Backup">
      <ListRow
        icon="archive-outline"
        label="Export all data"
        caption="Saved rolls, custom dice, history and settings in one file."
        onPress={flow.startExport}
      />
      <ListRow
        icon="share-outline"
        label="Share a bag"
        caption="One bag of saved rolls, as a file for a friend."
        onPress={flow.openShareDialog}
      />
      <ListRow
        icon="download-outline"
        label="Import a file"
        caption="A backup or a bag. You see what changes first."
        onPress={flow.startImport}
      />

      {dialog?.type === 'share-collection' && (
        <ShareCollectionSheet onSelect={flow.shareCollection} onClose={closeDialog} />
      )}
      {dialog?.type === 'partial-export' && (
        <ConfirmDialog
          title="Export an incomplete backup?"
          message={`Your ${formatList(dialog.unloadedNames)} couldn't be loaded and would be missing from the file.`}
          confirmLabel="Export the rest"
          onConfirm={flow.confirmPartialExport}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'import-preview' && (
        <ImportSheet
          preview={dialog.preview}
          onConfirm={(options) => flow.confirmImport(dialog.preview, options)}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'failure' && (
        <Sheet
          title={dialog.title}
          onClose={closeDialog}
          footer={<Button label="OK" onPress={closeDialog} style={styles.action} />}
        >
          <ErrorText variant="body" color="textPrimary">
            {dialog.message}
          </ErrorText>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
