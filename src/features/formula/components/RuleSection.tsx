import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow, useRevealView, type IconName } from '@/components';

interface RuleSectionProps {
  label: string;
  caption: string;
  icon: IconName;
  onToggle: (isEnabled: boolean) => void;
  /** The rule's settings. The switch is on while they are present. */
  children: ReactNode;
}

export function RuleSection({ onToggle, children, ...rowProps }: RuleSectionProps) {
  const isEnabled = Boolean(children);
  const revealView = useRevealView();
  const settingsRef = useRef<View>(null);
  const wasToggled = useRef(false);

  const handleToggle = (isOn: boolean) => {
    wasToggled.current = true;
    onToggle(isOn);
  };
  const handleLayout = () => {
    if (wasToggled.current) revealView(settingsRef.current);
    wasToggled.current = false;
  };

  return (
    <>
      <SwitchRow value={isEnabled} onChange={handleToggle} {...rowProps} />
      {isEnabled && (
        <View ref={settingsRef} onLayout={handleLayout} style={styles.settings}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ settings: { gap: 8, paddingBottom: 12 } });
