import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { useUnloadWarning } from './useUnloadWarning';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  /** Pinned above the submit button. */
  error: string | null;
  /** Closing a dirty form needs confirmation. */
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  submitLabel = 'Save',
  error,
  isDirty,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  useUnloadWarning(isDirty);
  const confirmDiscard = () => {
    // On iOS the keyboard would stay up, over the dialog.
    if (Platform.OS === 'ios') Keyboard.dismiss();
    setIsConfirming(true);
  };
  return (
    <>
      <Sheet
        hasAutoFocus
        title={title}
        onClose={isDirty ? confirmDiscard : onClose}
        footer={
          <>
            {error ? <ErrorText style={styles.error}>{error}</ErrorText> : null}
            <Button
              label={submitLabel}
              variant="primary"
              onPress={onSubmit}
              style={styles.submit}
            />
          </>
        }
      >
        {children}
      </Sheet>
      {isConfirming && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%' },
  submit: { flexGrow: 1, minHeight: 48 },
});
