import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button } from '@/components';
import { formatDieName, type DieKind } from '@/core';
import { tallyTestDraws, TEST_DRAW_COUNT, type DieTally } from '@/core/fairness';
import { startAbortable } from '@/core/probability';
import { useServices } from '@/data';

import { FaceCounts } from './FaceCounts';
import { formatQuantity } from './formatFairness';
import { Verdict } from './Verdict';

interface DieTestProps extends DieKind {
  /** Called when the verdict has been laid out. */
  onVerdictLayout: () => void;
}

/** Tests the random source that rolls use. Its draws are not recorded. */
export function DieTest({ sides, isFudge, onVerdictLayout }: DieTestProps) {
  const { random } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [tally, setTally] = useState<DieTally>();

  useEffect(() => {
    if (!isRunning) return;
    return startAbortable(
      (signal) => tallyTestDraws({ sides, isFudge }, random, signal),
      (result) => {
        setTally(result);
        setIsRunning(false);
      },
    );
  }, [isRunning, sides, isFudge, random]);

  const idleLabel = tally ? 'Test this die again' : 'Test this die';
  return (
    <>
      <AppText>
        Make {formatQuantity(TEST_DRAW_COUNT)} rolls of a {formatDieName({ sides, isFudge })}, with
        the same randomness as your own rolls. Nothing is added to History.
      </AppText>
      <Button
        variant="primary"
        icon="flask-outline"
        label={isRunning ? 'Rolling…' : idleLabel}
        aria-busy={isRunning}
        onPress={() => setIsRunning(true)}
      />
      {tally && (
        <>
          <View role="alert" onLayout={onVerdictLayout}>
            <Verdict tally={tally} />
          </View>
          <FaceCounts tally={tally} />
        </>
      )}
    </>
  );
}
