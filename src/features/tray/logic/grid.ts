/** Tray coordinates are in points from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Point, Size {}

/** A vertical line, by its centre. */
export interface Divider extends Point {
  height: number;
}

export interface GridItem {
  clusterIndex: number;
  isTarget?: boolean;
}

/** Items in square cells of side 1. Every point is relative to the grid's centre. */
export interface Grid extends Size {
  centers: Point[];
  /** The middle of the gap before the target's dice. */
  divider?: Point;
}

/** In cells. */
const CLUSTER_GAP = 0.45;
const MAX_OPPOSED_ROW_COUNT = 20;

/** Splits `items` wherever `clusterIndex` changes. */
export function splitClusters<Item extends GridItem>(items: readonly Item[]): Item[][] {
  const clusters: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || item.clusterIndex !== items[index - 1].clusterIndex) clusters.push([]);
    clusters[clusters.length - 1].push(item);
  });
  return clusters;
}

/** Fills rows with whole clusters. One that exceeds `columnCount` gets rows of even length. */
function wrapClusters(clusterSizes: readonly number[], columnCount: number): Grid {
  // Per row, each item's left edge.
  const rows: number[][] = [];
  const getRowWidth = (row: readonly number[]) => row[row.length - 1] + 1;
  for (const clusterSize of clusterSizes) {
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.length + clusterSize <= columnCount) {
      const start = getRowWidth(lastRow) + CLUSTER_GAP;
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
  const centers = rows.flatMap((row, rowIndex) =>
    row.map((left) => ({
      x: left + 0.5 - getRowWidth(row) / 2,
      y: rowIndex + 0.5 - rows.length / 2,
    })),
  );
  return { centers, width: Math.max(...rows.map(getRowWidth)), height: rows.length };
}

/** Returns the side, in points, of the largest cell with which `grid` fits `area`. */
export function computeCellSize(grid: Size, area: Size): number {
  return Math.min(area.width / grid.width, area.height / grid.height);
}

/** Returns the wrapping of `clusterSizes` that has the largest cells in `area`. */
export function findLargestGrid(clusterSizes: readonly number[], area: Size): Grid {
  const itemCount = clusterSizes.reduce((sum, size) => sum + size);
  let largest = wrapClusters(clusterSizes, 1);
  for (let columnCount = 2; columnCount <= itemCount; columnCount++) {
    const cellSize = computeCellSize(largest, area);
    if (area.width / columnCount <= cellSize) break;
    const grid = wrapClusters(clusterSizes, columnCount);
    if (computeCellSize(grid, area) > cellSize) largest = grid;
  }
  return largest;
}

/**
 * Returns a grid with the target's dice on the right of a gap of `gapWidth` points, or null unless
 * `items` has dice on both sides.
 */
export function findOpposedGrid(items: readonly GridItem[], area: Size, gapWidth: number) {
  const targetCount = items.filter(({ isTarget }) => isTarget).length;
  if (targetCount === 0 || targetCount === items.length) return null;
  const blockArea = { ...area, width: Math.max(1, area.width - gapWidth) };
  const candidates = items.slice(0, MAX_OPPOSED_ROW_COUNT).map((_, index) => {
    const [own, target] = [items.length - targetCount, targetCount].map((count) =>
      wrapClusters([count], Math.ceil(count / (index + 1))),
    );
    const size = { width: own.width + target.width, height: Math.max(own.height, target.height) };
    return { own, target, size, cellSize: computeCellSize(size, blockArea) };
  });
  const { own, target, size, cellSize } = candidates.reduce((largest, candidate) =>
    candidate.cellSize > largest.cellSize ? candidate : largest,
  );
  const gap = gapWidth / cellSize;
  const width = size.width + gap;
  const counts = { own: 0, target: 0 };
  const centers = items.map(({ isTarget }) => {
    const { x, y } = isTarget ? target.centers[counts.target++] : own.centers[counts.own++];
    return { x: x + (isTarget ? width - target.width : own.width - width) / 2, y };
  });
  const divider = { x: own.width + (gap - width) / 2, y: 0 };
  return { centers, width, height: size.height, divider } satisfies Grid;
}

/** Converts `grid` to tray coordinates, with its centre at `origin` and cells of size `cell`. */
export function positionGrid(grid: Grid, origin: Point, cell: Size) {
  const convertPoint = ({ x, y }: Point) => ({
    x: origin.x + x * cell.width,
    y: origin.y + y * cell.height,
  });
  const dividers: Divider[] = grid.divider
    ? [{ ...convertPoint(grid.divider), height: grid.height * cell.height }]
    : [];
  return { centers: grid.centers.map(convertPoint), dividers };
}
