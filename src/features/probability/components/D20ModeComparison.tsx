import {
  createD20Variation,
  getEffectiveD20Mode,
  hasD20,
  type D20Mode,
  type RollRequest,
} from '@/core';
import { formatProbability, type RollOdds } from '@/core/probability';
import { useRollOdds } from '@/features/rollOdds';

import { Figure, FigureRow } from './Figures';
import { OddsSection } from './OddsSection';

interface ComparisonSubject {
  request: RollRequest;
  getProbability: (odds: RollOdds) => number | undefined;
}

interface ModeFigureProps extends ComparisonSubject {
  d20Mode: D20Mode;
  label: string;
}

function ModeFigure({ request, getProbability, d20Mode, label }: ModeFigureProps) {
  const { pool, outcomeRules } = request;
  const odds = useRollOdds({ pool: createD20Variation(pool, d20Mode) ?? pool, outcomeRules });
  const probability = odds ? getProbability(odds) : undefined;
  const value = probability === undefined ? '…' : formatProbability(probability);
  return <Figure label={label} value={value} isAccented={d20Mode === getEffectiveD20Mode(pool)} />;
}

/** One probability under each D20 mode. Renders nothing for a roll without a D20. */
export function D20ModeComparison({ title, ...subject }: ComparisonSubject & { title: string }) {
  if (!hasD20(subject.request.pool)) return null;
  return (
    <OddsSection title={title}>
      <FigureRow>
        <ModeFigure d20Mode="normal" label="Normal" {...subject} />
        <ModeFigure d20Mode="advantage" label="Advantage" {...subject} />
        <ModeFigure d20Mode="disadvantage" label="Disadvantage" {...subject} />
      </FigureRow>
    </OddsSection>
  );
}
