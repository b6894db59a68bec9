import { StyleSheet, View } from 'react-native';

import {
  Section,
  SegmentedControl,
  SwitchRow,
  type ListRowProps,
  type SegmentOption,
} from '@/components';
import { useActions, useSetting, type Settings, type SwitchName } from '@/data';
import { DiceSetPicker } from '@/features/diceSets';

const THEME_OPTIONS: readonly SegmentOption<Settings['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

interface SettingSwitchProps extends Pick<ListRowProps, 'label' | 'caption' | 'icon'> {
  name: SwitchName;
}

function SettingSwitch({ name, ...props }: SettingSwitchProps) {
  const { updateSettings } = useActions();
  const value = useSetting(name);
  return (
    <SwitchRow {...props} value={value} onChange={(isOn) => updateSettings({ [name]: isOn })} />
  );
}

export function PreferenceSections() {
  const { updateSettings } = useActions();
  const theme = useSetting('theme');
  return (
    <>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(newTheme) => updateSettings({ theme: newTheme })}
          textVariant="button"
          style={styles.wideControl}
        />
      </Section>
      <Section title="Dice">
        <View style={styles.wideControl}>
          <DiceSetPicker />
        </View>
      </Section>
      <Section title="Effects">
        <SettingSwitch name="animation" label="Animation" icon="sparkles-outline" />
        <SettingSwitch name="sound" label="Sound" icon="volume-medium-outline" />
        <SettingSwitch name="haptics" label="Haptics" icon="pulse-outline" />
      </Section>
      <Section title="At the table">
        <SettingSwitch
          name="dice3d"
          label="3D dice"
          caption="Turn off for flat dice."
          icon="cube-outline"
        />
        <SettingSwitch
          name="showOdds"
          label="Show odds"
          caption="One line above the dice."
          icon="stats-chart-outline"
        />
        <SettingSwitch
          name="keepScreenOn"
          label="Keep screen on"
          caption="While the Roll tab is open."
          icon="sunny-outline"
        />
      </Section>
      <Section title="Privacy">
        <SettingSwitch
          name="telemetry"
          label="Usage and crash reporting"
          caption="This version sends nothing, on or off."
          icon="shield-checkmark-outline"
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ wideControl: { marginVertical: 4, marginHorizontal: -8 } });
