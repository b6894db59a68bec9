import { ScrollView, StyleSheet } from 'react-native';

import { Icon, ListRow, SCREEN_CONTENT_STYLE, ScreenFrame, Section } from '@/components';
import { BackupSection } from '@/features/backup';
import { AboutSection, DataSection, PreferenceSections } from '@/features/settings';

import { useAppNavigation } from './routes';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title="Settings">
      <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}>
        <Section>
          <ListRow
            label="How to"
            caption="Tips, and examples to try."
            icon="help-circle-outline"
            accessory={<Icon name="chevron-forward" size={16} />}
            onPress={() => navigation.navigate('HowTo')}
          />
        </Section>
        <PreferenceSections />
        <BackupSection />
        <DataSection />
        <AboutSection />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
