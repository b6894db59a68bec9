import { getProbability, type D20Mode, type Pool, type TotalBounds } from '@/core';

import { Figure, FigureRow } from './Figures';
import { formatProbability } from './formatOdds';
import { useDistribution } from './useDistribution';

interface D20ModeComparisonProps {
  /** A lone D20. */
  pool: Pool;
  bounds: TotalBounds;
}

interface ModeFigureProps extends D20ModeComparisonProps {
  d20Mode: D20Mode;
  label: string;
}

function ModeFigure({ pool, bounds, d20Mode, label }: ModeFigureProps) {
  const distribution = useDistribution({ ...pool, d20Mode });
  const value = distribution ? formatProbability(getProbability(distribution, bounds)) : '…';
  return <Figure label={label} value={value} isAccented={d20Mode === pool.d20Mode} />;
}

export function D20ModeComparison(props: D20ModeComparisonProps) {
  return (
    <FigureRow>
      <ModeFigure d20Mode="normal" label="Normal" {...props} />
      <ModeFigure d20Mode="advantage" label="Advantage" {...props} />
      <ModeFigure d20Mode="disadvantage" label="Disadvantage" {...props} />
    </FigureRow>
  );
}
