import { StyleSheet } from 'react-native';

import { Touchable, useSurfaceStyle } from '@/components';
import { formatProbability, getProbability, type PoolDistribution } from '@/core/probability';
import { RADII } from '@/theme';

import {
  COMPARISON_LABELS,
  COMPARISONS,
  getComparisonBounds,
  type Comparison,
} from '../logic/comparisons';
import { FigureRow, FigureText, useFigureStyle } from './Figures';

interface ComparisonPickerProps {
  distribution: PoolDistribution;
  target: number;
  value: Comparison;
  onChange: (comparison: Comparison) => void;
}

/** Shows the probability of every comparison with `target`, and selects one. */
export function ComparisonPicker({ distribution, target, value, onChange }: ComparisonPickerProps) {
  const figureStyle = useFigureStyle();
  const unselectedStyle = useSurfaceStyle('surfaceRaised');
  const selectedStyle = useSurfaceStyle('surfaceSelected');
  return (
    <FigureRow role="radiogroup" aria-label="Compare with the total">
      {COMPARISONS.map((comparison) => {
        const label = COMPARISON_LABELS[comparison];
        const bounds = getComparisonBounds(comparison, target);
        const percentText = formatProbability(getProbability(distribution, bounds));
        const isSelected = comparison === value;
        return (
          <Touchable
            key={comparison}
            role="radio"
            aria-label={`${label} ${target}: ${percentText}`}
            aria-checked={isSelected}
            onPress={() => onChange(comparison)}
            style={[figureStyle, styles.tile, isSelected ? selectedStyle : unselectedStyle]}
          >
            <FigureText label={label} value={percentText} isAccented={isSelected} />
          </Touchable>
        );
      })}
    </FigureRow>
  );
}

const styles = StyleSheet.create({ tile: { paddingVertical: 8, borderRadius: RADII.small } });
