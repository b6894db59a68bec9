/** Tray coordinates are in points from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface LayoutItem {
  clusterIndex: number;
  /** The item's displacement within its cell in a scatter, each axis in [-1, 1]. */
  jitter: Point;
}

export interface RestLayout {
  radius: number;
  centers: Point[];
}

interface Grid {
  /** Per row, each item's left edge in cells. */
  rows: number[][];
  columnSpan: number;
  /** The side of the largest square cell that fits. */
  cellSize: number;
}

/** Up to this many dice rest in a loose scatter and never cross in flight. */
export const MAX_SCATTER_COUNT = 12;

/** A tumbling cube's corners extend this many layout radii from its centre. */
export const TUMBLING_EXTENT = 1.1;

const PADDING = 6;
const MAX_RADIUS = 120;
/** In cells. */
const CLUSTER_GAP = 0.45;
/** Clusters are set apart unless that shrinks the cells below this size and this fraction. */
const MIN_CLUSTERED_CELL_SIZE = 25;
const MIN_CLUSTERED_FRACTION = 0.74;

function getRowSpan(row: readonly number[]): number {
  return row[row.length - 1] + 1;
}

/** Wraps clusters like words. One that is wider than `columnCount` gets rows of even length. */
function wrapClusters(clusterSizes: readonly number[], columnCount: number, area: Size): Grid {
  const rows: number[][] = [];
  for (const clusterSize of clusterSizes) {
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.length + clusterSize <= columnCount) {
      const start = getRowSpan(lastRow) + CLUSTER_GAP;
      for (let index = 0; index < clusterSize; index++) lastRow.push(start + index);
      continue;
    }
    const rowCount = Math.ceil(clusterSize / columnCount);
    const getRowStart = (rowIndex: number) => Math.round((rowIndex * clusterSize) / rowCount);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const row: number[] = [];
      const length = getRowStart(rowIndex + 1) - getRowStart(rowIndex);
      for (let index = 0; index < length; index++) row.push(index);
      rows.push(row);
    }
  }
  const columnSpan = Math.max(...rows.map(getRowSpan));
  const cellSize = Math.min(area.width / columnSpan, area.height / rows.length);
  return { rows, columnSpan, cellSize };
}

function findLargestGrid(clusterSizes: readonly number[], itemCount: number, area: Size): Grid {
  let largest = wrapClusters(clusterSizes, 1, area);
  for (let count = 2; count <= itemCount && area.width / count > largest.cellSize; count++) {
    const grid = wrapClusters(clusterSizes, count, area);
    if (grid.cellSize > largest.cellSize) largest = grid;
  }
  return largest;
}

function selectGrid(items: readonly LayoutItem[], area: Size): Grid {
  const clusterSizes: number[] = [];
  items.forEach(({ clusterIndex }, index) => {
    if (index === 0 || clusterIndex !== items[index - 1].clusterIndex) clusterSizes.push(0);
    clusterSizes[clusterSizes.length - 1]++;
  });
  const dense = findLargestGrid([items.length], items.length, area);
  if (clusterSizes.length === 1 || items.length < 2 * clusterSizes.length) return dense;
  const clustered = findLargestGrid(clusterSizes, items.length, area);
  // Equal clusters are usually repetitions, which only their position tells apart.
  const minFraction = new Set(clusterSizes).size === 1 ? 0.5 : MIN_CLUSTERED_FRACTION;
  const minCellSize = Math.max(MIN_CLUSTERED_CELL_SIZE, dense.cellSize * minFraction);
  return clustered.cellSize >= minCellSize ? clustered : dense;
}

/**
 * Gives each item its own cell, in reading order, so that no two can overlap. A few items are
 * displaced within their cells when `isThrown` is true.
 */
export function computeRestLayout(
  items: readonly LayoutItem[],
  size: Size,
  isThrown: boolean,
): RestLayout {
  if (items.length === 0) return { radius: 0, centers: [] };
  const area = {
    width: Math.max(1, size.width - 2 * PADDING),
    height: Math.max(1, size.height - 2 * PADDING),
  };
  const { rows, columnSpan, cellSize } = selectGrid(items, area);
  const isScatter = items.length <= MAX_SCATTER_COUNT;
  // A lone row leaves space above it for the bounces, except in a tray too short to afford it.
  const radius = Math.min(
    cellSize * (isScatter ? 0.44 : 0.485),
    Math.max(56, area.height * 0.36),
    MAX_RADIUS,
  );
  const cellWidth = Math.min(area.width / columnSpan, radius * (isScatter ? 2.7 : 2.25));
  const cellHeight = Math.min(area.height / rows.length, radius * (isScatter ? 3.1 : 2.25));
  const jitterScale = isThrown && isScatter && items.length > 1 ? 0.9 : 0;
  const slackX = (cellWidth / 2 - radius * TUMBLING_EXTENT) * jitterScale;
  const slackY = (cellHeight / 2 - radius * TUMBLING_EXTENT) * jitterScale;

  const centers: Point[] = [];
  rows.forEach((row, rowIndex) => {
    row.forEach((left, columnIndex) => {
      const { jitter } = items[centers.length];
      // Neighbours alternate up and down, so that a scatter never looks like a straight row.
      const verticalJitter = (columnIndex % 2 === 0 ? 0.6 : -0.6) + 0.4 * jitter.y;
      centers.push({
        x: size.width / 2 + (left + 0.5 - getRowSpan(row) / 2) * cellWidth + jitter.x * slackX,
        y:
          size.height / 2 +
          (rowIndex + 0.5 - rows.length / 2) * cellHeight +
          verticalJitter * slackY,
      });
    });
  });
  return { radius, centers };
}
