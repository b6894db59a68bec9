import { computeCardLayout, type Card } from './cardLayout';
import {
  computeCellSize,
  findLargestGrid,
  findOpposedGrid,
  positionGrid,
  splitClusters,
  type Divider,
  type Grid,
  type GridItem,
  type Point,
  type Size,
} from './grid';

export interface LayoutItem extends GridItem {
  /** The item's displacement within its cell in a scatter, each axis in [-1, 1]. */
  jitter: Point;
}

export interface LayoutOptions {
  /** The area in which dice rest. */
  size: Size;
  /** A few thrown items are displaced within their cells. */
  isThrown: boolean;
  /** From `estimateTotalWidth`. Above 0, each cluster gets a card. */
  totalWidth: number;
}

export interface RestLayout {
  radius: number;
  centers: Point[];
  cards: Card[];
  dividers: Divider[];
}

/** Up to this many dice rest in a loose scatter and never cross in flight. */
export const MAX_SCATTER_COUNT = 12;

/** A tumbling cube's corners extend this many layout radii from its centre. */
export const TUMBLING_EXTENT = 1.1;

/** The width in points of the gap before the target's dice. */
export const DIVIDER_WIDTH = 24;

const PADDING = 6;
const MAX_RADIUS = 120;
/** Clusters are set apart unless that shrinks the cells below this size and this fraction. */
const MIN_CLUSTERED_CELL_SIZE = 25;
const MIN_CLUSTERED_FRACTION = 0.74;

function selectGrid(items: readonly GridItem[], area: Size): Grid {
  const clusterSizes = splitClusters(items).map((cluster) => cluster.length);
  const dense = findLargestGrid([items.length], area);
  if (clusterSizes.length === 1 || items.length < 2 * clusterSizes.length) return dense;
  const clustered = findLargestGrid(clusterSizes, area);
  // Equal clusters are usually repetitions, which only their position tells apart.
  const minFraction = new Set(clusterSizes).size === 1 ? 0.5 : MIN_CLUSTERED_FRACTION;
  const minCellSize = Math.max(MIN_CLUSTERED_CELL_SIZE, computeCellSize(dense, area) * minFraction);
  return computeCellSize(clustered, area) >= minCellSize ? clustered : dense;
}

/** Gives each item its own cell, in reading order, so that no two can overlap. */
export function computeRestLayout(
  items: readonly LayoutItem[],
  { size, isThrown, totalWidth }: LayoutOptions,
): RestLayout {
  if (items.length === 0) return { radius: 0, centers: [], cards: [], dividers: [] };
  const area = {
    x: PADDING,
    y: PADDING,
    width: Math.max(1, size.width - 2 * PADDING),
    height: Math.max(1, size.height - 2 * PADDING),
  };
  if (totalWidth > 0) return computeCardLayout(items, totalWidth, area);

  const grid = findOpposedGrid(items, area, DIVIDER_WIDTH) ?? selectGrid(items, area);
  const isScatter = items.length <= MAX_SCATTER_COUNT;
  // A single row leaves space above it for the bounces, except in a short tray.
  const radius = Math.min(
    computeCellSize(grid, area) * (isScatter ? 0.44 : 0.485),
    Math.max(56, 30 + area.height * 0.16),
    MAX_RADIUS,
  );
  const cell = {
    width: Math.min(area.width / grid.width, radius * (isScatter ? 2.7 : 2.25)),
    height: Math.min(area.height / grid.height, radius * (isScatter ? 3.1 : 2.25)),
  };
  const jitterScale = isThrown && isScatter && items.length > 1 ? 0.9 : 0;
  const slackX = (cell.width / 2 - radius * TUMBLING_EXTENT) * jitterScale;
  const slackY = (cell.height / 2 - radius * TUMBLING_EXTENT) * jitterScale;

  const positioned = positionGrid(grid, { x: size.width / 2, y: size.height / 2 }, cell);
  const centers = positioned.centers.map(({ x, y }, index) => {
    const { jitter } = items[index];
    // Neighbours alternate up and down, so that a scatter never looks like a straight row.
    const verticalJitter = (index % 2 === 0 ? 0.6 : -0.6) + 0.4 * jitter.y;
    return { x: x + jitter.x * slackX, y: y + verticalJitter * slackY };
  });
  return { radius, centers, cards: [], dividers: positioned.dividers };
}
