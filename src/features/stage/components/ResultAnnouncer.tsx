import { Platform, StyleSheet, View } from 'react-native';

import { AppText, useAnnouncement } from '@/components';
import type { StageRoll } from '@/data';
import { describeRoll } from '@/features/results';

function Announcement({ text }: { text: string }) {
  useAnnouncement(text);
  // Android would read a live region in addition to the announcement.
  return Platform.OS === 'web' && <AppText>{text}</AppText>;
}

/** Announces each settled roll once. The key makes an equal total a new announcement. */
export function ResultAnnouncer({ roll }: { roll: StageRoll | null }) {
  return (
    <View aria-live="polite" style={styles.visuallyHidden}>
      {roll && <Announcement key={roll.id} text={describeRoll(roll)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
