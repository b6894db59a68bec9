import { StyleSheet, View } from 'react-native';

import { clampNumber } from '@/core/numbers';
import { useLayoutMode, useTheme } from '@/theme';

import { AppText } from '../AppText';
import { PanView } from '../gestures';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { Circle, Line, Path, Svg } from '../svg';
import { createBarPath, getValueAtFraction, listTickIndices, type Bin } from './chartLayout';

const PLOT_HEIGHT = 132;
const MAX_BAR_HEIGHT = PLOT_HEIGHT - 12;
const PIN_RADIUS = 3;
const AXIS_HEIGHT = 14;
const TICK_DIGIT_WIDTH = 7;
const TICK_GAP = 8;

interface Bar extends Bin {
  /** The mean over the values of the bin, in any unit. */
  magnitude: number;
  isHighlighted: boolean;
}

interface BarChartProps {
  /** The text alternative. */
  label: string;
  /** Ascending. */
  values: readonly number[];
  /** The bins of `values`, of which at least one has a positive magnitude. */
  bars: readonly Bar[];
  /** A labelled pin on the bar that contains `value`. */
  marker?: { value: number; label: string };
  /** Drawn as a dashed horizontal line. */
  referenceMagnitude?: number;
  /** Receives the value under a tap or a horizontal drag. */
  onSelectValue?: (value: number) => void;
}

function ChartAxis({ values, width }: { values: readonly number[]; width: number }) {
  const textScale = useLayoutMode().fontScale;
  const digitCount = Math.max(`${values[0]}`.length, `${values[values.length - 1]}`.length);
  const tickWidth = (digitCount * TICK_DIGIT_WIDTH + TICK_GAP) * textScale;
  return (
    <View style={[styles.axis, { minHeight: AXIS_HEIGHT * textScale }]}>
      {listTickIndices(values, width / tickWidth).map((index) => {
        const left = ((index + 0.5) / values.length) * width - tickWidth / 2;
        if (left < -TICK_GAP || left + tickWidth > width + TICK_GAP) return null;
        return (
          <AppText
            key={index}
            variant="small"
            color="textSecondary"
            style={[styles.tick, { left, width: tickWidth }]}
          >
            {values[index]}
          </AppText>
        );
      })}
    </View>
  );
}

export function BarChart({
  label,
  values,
  bars,
  marker,
  referenceMagnitude,
  onSelectValue,
}: BarChartProps) {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const valueWidth = width / values.length;
  const maxMagnitude = Math.max(...bars.map((bar) => bar.magnitude));
  const getBarHeight = (magnitude: number) => (magnitude * MAX_BAR_HEIGHT) / maxMagnitude;
  const createPath = (isHighlighted: boolean) =>
    bars
      .filter((bar) => bar.isHighlighted === isHighlighted)
      .map((bar) => {
        const left = bar.startIndex * valueWidth;
        const slot = { left, width: bar.valueCount * valueWidth, bottom: PLOT_HEIGHT };
        return createBarPath(slot, getBarHeight(bar.magnitude));
      })
      .join('');

  const selectValue = ({ x }: { x: number }) => {
    if (width > 0) onSelectValue?.(getValueAtFraction(values, x / width));
  };

  const markedBar = marker && bars.find((bar) => marker.value <= bar.max);
  const markerFraction = marker ? (values.indexOf(marker.value) + 0.5) / values.length : 0;
  const markerX = clampNumber(markerFraction * width, PIN_RADIUS, width - PIN_RADIUS);
  const markerY = PLOT_HEIGHT - getBarHeight(markedBar?.magnitude ?? 0) - 6;
  // Centers the label on the pin, unless it would then overflow the nearer edge.
  const markerLabelStyle = {
    alignSelf: markerFraction < 0.5 ? 'flex-start' : 'flex-end',
    minWidth: 2 * width * Math.min(markerFraction, 1 - markerFraction),
    opacity: width > 0 ? 1 : 0,
  } as const;
  const referenceY = PLOT_HEIGHT - getBarHeight(referenceMagnitude ?? 0);
  const referencePath = `M0 ${referenceY}H${width}`;

  return (
    <PanView
      gestureTestId="chart-drag"
      minDistance={4}
      isHorizontal
      onUpdate={selectValue}
      onTap={selectValue}
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
    >
      {marker && (
        <AppText variant="small" style={[styles.markerLabel, markerLabelStyle]}>
          {marker.label}
        </AppText>
      )}
      <Svg width={width} height={PLOT_HEIGHT}>
        <Path d={`M0 ${PLOT_HEIGHT - 0.5}H${width}`} stroke={colors.border} />
        <Path d={createPath(false)} fill={colors.borderStrong} fillOpacity={0.65} />
        <Path d={createPath(true)} fill={colors.accent} />
        {referenceMagnitude !== undefined && (
          <>
            <Path d={referencePath} stroke={colors.surface} strokeWidth={3} />
            <Path
              d={referencePath}
              stroke={colors.textPrimary}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          </>
        )}
        {marker && (
          <>
            <Line x1={markerX} x2={markerX} y2={markerY} stroke={colors.textPrimary} />
            <Circle cx={markerX} cy={markerY} r={PIN_RADIUS} fill={colors.textPrimary} />
          </>
        )}
      </Svg>
      <ChartAxis values={values} width={width} />
    </PanView>
  );
}

const styles = StyleSheet.create({
  markerLabel: { paddingBottom: 2, textAlign: 'center' },
  axis: { marginTop: 4 },
  tick: { position: 'absolute', textAlign: 'center' },
});
