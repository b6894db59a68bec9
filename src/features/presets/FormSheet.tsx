import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, ConfirmDialog, Sheet } from '@/components';

interface FormSheetProps {
  title: string;
  initialFocusRef?: RefObject<TextInput | null>;
  /** Closing a dirty form needs confirmation. */
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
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
        footer={<Button label="Save" variant="primary" onPress={onSubmit} style={styles.submit} />}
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

const styles = StyleSheet.create({ submit: { flex: 1, minHeight: 48 } });
