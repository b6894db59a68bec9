import { LiveText } from '@/components';
import { getPoolTarget } from '@/core';
import {
  formatProbability,
  getSuccessOdds,
  type OddsRequest,
  type RollOdds,
} from '@/core/probability';
import { useRollOdds } from '@/features/rollOdds';

interface TargetChanceProps {
  request: OddsRequest;
  isPassOrFail: boolean;
}

export const NO_TARGET_HINT = 'Set a target before or after you roll.';

function formatChance(
  { request, isPassOrFail }: TargetChanceProps,
  odds: RollOdds | null | undefined,
): string {
  const success = getSuccessOdds(odds?.outcomeOdds);
  if (!success) {
    if (!request.pool.target) return NO_TARGET_HINT;
    if (odds === undefined) return 'Working out the chance…';
    return odds?.outcomeOdds ? 'These rules give no chance to succeed.' : 'Too big for odds.';
  }
  const percentText = formatProbability(success.probability, 0);
  const target = getPoolTarget(request.pool);
  if (!target || !isPassOrFail) return `${percentText} to ${success.verb}`;
  return `${target.value} or ${target.comparison === '>=' ? 'more' : 'less'} succeeds: ${percentText}`;
}

export function TargetChance(props: TargetChanceProps) {
  const odds = useRollOdds(props.request);
  return <LiveText variant="captionStrong">{formatChance(props, odds)}</LiveText>;
}
