import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components';

import { Subtotal } from '../components/Subtotal';
import type { HeadLayout, HeadlineLayout } from './headLayout';
import { ICON_GAP } from './summaryMetrics';
import { getSummaryTextProps, SummaryText } from './SummaryText';

function Headline({ icon, color, isJudged, title, caption }: HeadlineLayout) {
  return (
    <View testID={isJudged ? 'roll-outcome' : undefined} style={styles.column}>
      <View style={styles.title}>
        {icon && <Icon name={icon} size={title.fontSize} color={color} />}
        <SummaryText
          variant={title.fontSize > 15 ? 'strong' : 'button'}
          color={color}
          fontSize={title.fontSize}
          numberOfLines={title.lineCount}
        >
          {title.text}
        </SummaryText>
      </View>
      {caption && (
        <SummaryText
          color="textSecondary"
          fontSize={caption.fontSize}
          numberOfLines={caption.lineCount}
        >
          {caption.text}
        </SummaryText>
      )}
    </View>
  );
}

function Total({ total, totalSuffix }: Pick<HeadLayout, 'total' | 'totalSuffix'>) {
  return (
    <View
      testID={totalSuffix ? 'roll-outcome' : undefined}
      style={[styles.total, total.lineCount > 1 && styles.column]}
    >
      <SummaryText
        testID="roll-total"
        variant="total"
        fontSize={total.fontSize}
        numberOfLines={total.lineCount}
      >
        {total.text}
      </SummaryText>
      {totalSuffix && (
        <SummaryText
          variant="strong"
          color={total.text === '0' ? 'danger' : 'success'}
          fontSize={totalSuffix.fontSize}
        >
          {totalSuffix.text}
        </SummaryText>
      )}
    </View>
  );
}

/** The total, the outcome and the subtotals, as items of the parent's row. */
export function SummaryHead({ layout }: { layout: HeadLayout }) {
  const { total, totalSuffix, headline, subtotalColumns, subtotalFontSize } = layout;
  return (
    <>
      <Total total={total} totalSuffix={totalSuffix} />
      {headline && <Headline {...headline} />}
      {subtotalColumns.map((column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {column.map((subtotal) => (
            <Subtotal
              key={subtotal.labelIndex}
              {...subtotal}
              {...getSummaryTextProps(subtotalFontSize)}
              numberOfLines={1}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'baseline' },
  column: { flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
});
