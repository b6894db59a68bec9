import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IntegerStepper, LiveText } from '@/components';
import { BarChart, splitIntoBins } from '@/components/chart';
import { formatDieName, getFaceValue } from '@/core';
import { sumCounts, type DieTally } from '@/core/fairness';
import { useLayoutMode, useTheme } from '@/theme';

import { formatFace, formatQuantity, formatRollCount } from './formatFairness';

/** A die with more sides shows one face at a time. */
const MAX_GRID_SIDES = 20;
const MAX_BAR_COUNT = 100;

function FaceGrid({ tally }: { tally: DieTally }) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayoutMode();
  const fittingColumnCount = [5, 4, 3, 2].find((count) => tally.sides % count === 0) ?? 4;
  const columnCount = hasLargeText ? 2 : fittingColumnCount;
  return (
    <View role="list" style={styles.grid}>
      {tally.faceCounts.map((count, faceIndex) => (
        <View
          key={faceIndex}
          accessible
          role="listitem"
          aria-label={`Face ${formatFace(faceIndex, tally)}: ${formatRollCount(count)}`}
          style={[styles.gridSlot, { width: `${99.9 / columnCount}%` }]}
        >
          <View style={[styles.cell, { backgroundColor: colors.surfaceRaised }]}>
            <AppText variant="strong" color="accent">
              {formatFace(faceIndex, tally)}
            </AppText>
            <AppText variant="small">×{formatQuantity(count)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

/** The count of each face against the expected count. `tally` has at least one draw. */
export function FaceCounts({ tally }: { tally: DieTally }) {
  const { sides, faceCounts, drawCount } = tally;
  const [selectedFace, setSelectedFace] = useState(1);
  const hasGrid = sides <= MAX_GRID_SIDES;
  const expectedCount = drawCount / sides;
  const expectedText = expectedCount < 0.1 ? 'under 0.1' : formatQuantity(expectedCount);
  const faces = faceCounts.map((_, faceIndex) => getFaceValue(faceIndex + 1, tally));
  const bars = splitIntoBins(faces, MAX_BAR_COUNT).map((bin) => {
    const binCounts = faceCounts.slice(bin.startIndex, bin.startIndex + bin.valueCount);
    return {
      ...bin,
      magnitude: sumCounts(binCounts) / binCounts.length,
      isHighlighted: true,
    };
  });
  const binSize = bars[0].valueCount;

  return (
    <>
      <BarChart
        label={`Chart of the faces in ${formatRollCount(drawCount)} of a ${formatDieName(tally)}`}
        values={faces}
        bars={bars}
        marker={hasGrid ? undefined : { value: selectedFace, label: `Face ${selectedFace}` }}
        referenceMagnitude={expectedCount}
        onSelectValue={hasGrid ? undefined : setSelectedFace}
      />
      <AppText variant="caption" color="textSecondary">
        The dashed line is the expected count: {expectedText} per face.
        {binSize > 1 && ` Each bar averages ${binSize} faces.`}
      </AppText>
      {hasGrid ? (
        <FaceGrid tally={tally} />
      ) : (
        <>
          <IntegerStepper
            label="Face"
            value={selectedFace}
            min={1}
            max={sides}
            onChange={setSelectedFace}
          />
          <LiveText>{`Face ${selectedFace} came up in ${formatRollCount(faceCounts[selectedFace - 1])}.`}</LiveText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  gridSlot: { padding: 2 },
  cell: { alignItems: 'center', paddingVertical: 4, borderRadius: 8 },
});
