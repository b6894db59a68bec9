import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow, useRevealOnLayout, type IconName } from '@/components';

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
  const { requestReveal, revealProps } = useRevealOnLayout();
  const handleToggle = (isOn: boolean) => {
    requestReveal();
    onToggle(isOn);
  };
  return (
    <View {...revealProps}>
      <SwitchRow value={isEnabled} onChange={handleToggle} {...rowProps} />
      {isEnabled && <View style={styles.settings}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ settings: { gap: 8, paddingBottom: 12 } });
