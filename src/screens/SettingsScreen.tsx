import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_CONTENT_STYLE, ScreenFrame } from '@/components';
import { BackupSection } from '@/features/backup';
import { AboutSection, DataSection, PreferenceSections } from '@/features/settings';

export function SettingsScreen() {
  return (
    <ScreenFrame title="Settings">
      <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}>
        <PreferenceSections />
        <BackupSection />
        <DataSection />
        <AboutSection />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
