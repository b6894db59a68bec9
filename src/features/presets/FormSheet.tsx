import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, ConfirmDialog, ErrorText, Sheet } from '@/components';

interface FormSheetProps {
  title: string;
  /** Pinned above the Save button. */
  error: string | null;
  initialFocusRef?: RefObject<TextInput | null>;
  /** Closing a dirty form needs confirmation. */
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  error,
  initialFocusRef,
  isDirty,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    // `autoFocus` would run before the web modal records the element to refocus on close.
    queueMicrotask(() => initialFocusRef?.current?.focus());
  }, [initialFocusRef]);

  return (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
        footer={
          <>
            {error ? <ErrorText style={styles.error}>{error}</ErrorText> : null}
            <Button label="Save" variant="primary" onPress={onSubmit} style={styles.submit} />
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
