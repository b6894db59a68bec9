import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { RADII, useTheme } from '@/theme';

import { CAPTION_METRICS, type Card } from '../logic/cardLayout';
import type { ClusterCaption } from '../types';

interface ClusterCardProps {
  card: Card;
  /** Undefined while the dice are rolling. */
  caption?: ClusterCaption;
}

/** The backing of one repetition's dice, with its number, total and grade. */
export function ClusterCard({ card, caption }: ClusterCardProps) {
  const { colors } = useTheme();
  const { x, y, width, height } = card;
  const cardStyle = {
    left: x,
    top: y,
    width,
    height,
    borderRadius: Math.min(RADII.small, 0.2 * width, 0.2 * height),
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <View testID="cluster-card" style={[styles.card, cardStyle]}>
      {caption && <Caption card={card} caption={caption} />}
    </View>
  );
}

/** Its size follows the card's, not the system text size; the values sheet has the same text. */
function Caption({ card, caption: { number, total, mark } }: Required<ClusterCardProps>) {
  const { captionFrame, captionScale, captionSide } = card;
  const { numberFontSize, totalFontSize, markSize, lineHeight } = CAPTION_METRICS;
  const { x, y, width, height } = captionFrame;
  const frameStyle = { left: x - BORDER_WIDTH, top: y - BORDER_WIDTH, width, height };
  const numberSize = numberFontSize * Math.sqrt(captionScale);

  const numberText = (
    <AppText
      variant="small"
      color="textSecondary"
      allowFontScaling={false}
      style={{ fontSize: numberSize, lineHeight: numberSize + 1 }}
    >
      #{number}
    </AppText>
  );
  const totalText = (
    <AppText
      variant="strong"
      color={mark?.color}
      allowFontScaling={false}
      style={{ fontSize: totalFontSize * captionScale, lineHeight: lineHeight * captionScale }}
    >
      {total}
    </AppText>
  );
  return (
    <View style={[styles.caption, captionSide === 'bottom' && styles.line, frameStyle]}>
      {numberText}
      <View style={styles.result}>
        {totalText}
        {mark && <Icon name={mark.icon} color={mark.color} size={markSize * captionScale} />}
      </View>
    </View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  card: { position: 'absolute', borderWidth: BORDER_WIDTH },
  caption: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 2 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
