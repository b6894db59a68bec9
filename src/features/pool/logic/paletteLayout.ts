/** The number of columns that the two-row palette shows without scrolling. */
export const VISIBLE_COLUMN_COUNT = 5;

/**
 * Distributes tiles over columns of `rowCount` rows. The visible columns read row by row, and
 * further tiles fill column by column, so that adding a die never moves an earlier one.
 */
export function arrangePaletteColumns<Tile>(tiles: readonly Tile[], rowCount: number): Tile[][] {
  const columns: Tile[][] = [];
  tiles.forEach((tile, index) => {
    const isVisible = index < VISIBLE_COLUMN_COUNT * rowCount;
    const columnIndex = isVisible ? index % VISIBLE_COLUMN_COUNT : Math.floor(index / rowCount);
    (columns[columnIndex] ??= []).push(tile);
  });
  return columns;
}
