import { clampNumber } from '@/core';

import type { ClusterCaption } from '../types';
import {
  computeCellSize,
  findLargestGrid,
  findOpposedGrid,
  positionGrid,
  splitClusters,
  type Divider,
  type Frame,
  type GridItem,
  type Point,
  type Size,
} from './grid';

/** The area of one repetition: its dice, with its caption below or beside them. */
export interface Card extends Frame {
  clusterIndex: number;
  captionSide: 'bottom' | 'right';
  /** Relative to the card. */
  captionFrame: Frame;
  /** The factor on every length in `CAPTION_METRICS`. */
  captionScale: number;
}

/** In points, at the smallest scale. */
export const CAPTION_METRICS = {
  numberFontSize: 11,
  totalFontSize: 14,
  markSize: 11,
  lineHeight: 15,
};

const NUMBER_CHARACTER_WIDTH = 7;
const TOTAL_CHARACTER_WIDTH = 9;
const MAX_CAPTION_SCALE = 1.6;
const MAX_CELL_SIZE = 110;
const TARGET_GAP = 6;
const RADIUS_PER_CELL = 0.47;

interface CardPlan {
  columnCount: number;
  captionSide: Card['captionSide'];
  captionScale: number;
  /** Both the gap between cards and the padding inside one. */
  spacing: number;
  caption: Size;
  diceArea: Size;
}

function planCards(
  cardCount: number,
  columnCount: number,
  captionSide: Card['captionSide'],
  totalWidth: number,
  area: Size,
): CardPlan {
  const slot = {
    width: area.width / columnCount,
    height: area.height / Math.ceil(cardCount / columnCount),
  };
  // The scale depends on `cardCount` alone, so that no plan gains by a smaller caption.
  const meanSide = Math.sqrt((area.width * area.height) / cardCount);
  const captionScale = clampNumber(meanSide / 72, 1, MAX_CAPTION_SCALE);
  const spacing = clampNumber(meanSide / 10 - 4, 1.5, 6);
  const content = { width: slot.width - 3 * spacing, height: slot.height - 3 * spacing };
  const numberWidth = `#${cardCount}`.length * NUMBER_CHARACTER_WIDTH;
  const isBelow = captionSide === 'bottom';
  const caption = {
    width:
      captionScale *
      (isBelow ? numberWidth + totalWidth + 8 : Math.max(numberWidth, totalWidth) + 1),
    height: captionScale * CAPTION_METRICS.lineHeight * (isBelow ? 1 : 1.8),
  };
  const diceArea = isBelow
    ? { ...content, height: content.height - caption.height }
    : { ...content, width: content.width - caption.width };
  return { columnCount, captionSide, captionScale, spacing, caption, diceArea };
}

function arrangeCluster(cluster: readonly GridItem[], { diceArea }: CardPlan) {
  const area = { width: Math.max(1, diceArea.width), height: Math.max(1, diceArea.height) };
  const grid =
    findOpposedGrid(cluster, area, TARGET_GAP) ?? findLargestGrid([cluster.length], area);
  return { grid, cellSize: computeCellSize(grid, area) };
}

/** Prefers large dice, and rejects a plan as far as its caption overflows the card. */
function scorePlan(plan: CardPlan, cluster: readonly GridItem[]): number {
  const dimension = plan.captionSide === 'bottom' ? 'width' : 'height';
  const slack = plan.diceArea[dimension] - plan.caption[dimension];
  return slack < 0 ? slack : Math.min(arrangeCluster(cluster, plan).cellSize, MAX_CELL_SIZE);
}

/** Returns the width of the widest total and its mark at the smallest scale; 0 without captions. */
export function estimateTotalWidth(captions: readonly ClusterCaption[] = []): number {
  const widths = captions.map(
    ({ total, mark }) =>
      Math.max(2, `${total}`.length) * TOTAL_CHARACTER_WIDTH +
      (mark ? CAPTION_METRICS.markSize + 1 : 0),
  );
  return Math.max(0, ...widths);
}

/** Gives each cluster a card, in reading order. */
export function computeCardLayout(items: readonly GridItem[], totalWidth: number, area: Frame) {
  const clusters = splitClusters(items);
  const largestCluster = clusters.reduce((a, b) => (b.length > a.length ? b : a));
  const { plan } = (['bottom', 'right'] as const)
    .flatMap((side) =>
      clusters.map((_, index) =>
        planCards(clusters.length, clusters.length - index, side, totalWidth, area),
      ),
    )
    .map((candidate) => ({ plan: candidate, score: scorePlan(candidate, largestCluster) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));

  const { columnCount, captionSide, captionScale, spacing, caption } = plan;
  const isBelow = captionSide === 'bottom';
  const arrangements = clusters.map((cluster) => arrangeCluster(cluster, plan));
  const cellSize = Math.min(MAX_CELL_SIZE, ...arrangements.map((item) => item.cellSize));
  // A card shrinks to its content plus half a cell.
  const fitDiceArea = (dimension: keyof Size, minLength: number) => {
    const span = Math.max(...arrangements.map(({ grid }) => grid[dimension]));
    return Math.min(plan.diceArea[dimension], Math.max((span + 0.5) * cellSize, minLength));
  };
  const diceWidth = fitDiceArea('width', isBelow ? 1.3 * caption.width : 0);
  const diceHeight = fitDiceArea('height', isBelow ? 0 : caption.height);
  const captionFrame = isBelow
    ? { x: spacing, y: spacing + diceHeight, width: diceWidth, height: caption.height }
    : { x: spacing + diceWidth, y: spacing, width: caption.width, height: diceHeight };
  const width = captionFrame.x + captionFrame.width + spacing;
  const height = captionFrame.y + captionFrame.height + spacing;
  const rowCount = Math.ceil(clusters.length / columnCount);

  const centers: Point[] = [];
  const dividers: Divider[] = [];
  const cards = arrangements.map(({ grid }, index): Card => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    const x = area.x + (area.width + spacing) / 2 + (column - columnCount / 2) * (width + spacing);
    const y = area.y + (area.height + spacing) / 2 + (row - rowCount / 2) * (height + spacing);
    const origin = { x: x + spacing + diceWidth / 2, y: y + spacing + diceHeight / 2 };
    const positioned = positionGrid(grid, origin, { width: cellSize, height: cellSize });
    centers.push(...positioned.centers);
    dividers.push(...positioned.dividers);
    const { clusterIndex } = clusters[index][0];
    return { clusterIndex, x, y, width, height, captionSide, captionFrame, captionScale };
  });
  return { radius: cellSize * RADIUS_PER_CELL, centers, cards, dividers };
}
