import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLazyComponent } from '@/lazy';
import { MIN_TOUCH_SIZE } from '@/theme';

import type { OddsButtonProps } from './OddsButton';

const OddsButton = createLazyComponent('OddsButton', { showsFailure: false });

/** A title, `children`, above the odds of a roll. The title stays in position while they load. */
export function OddsLine({ children, ...props }: OddsButtonProps & { children: ReactNode }) {
  return (
    <View style={styles.block}>
      {children}
      <OddsButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
});
