/** The palette is a list of pages of this many columns. The standard dice fill whole pages. */
export const PAGE_COLUMN_COUNT = 4;

/** Rows of tiles. Rendering a page row by row makes the focus order follow the rows. */
export type PalettePage<Tile> = Tile[][];

function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/**
 * `standardTiles` fill their pages row by row. `extraTiles` fill theirs column by column, so that
 * appending a tile never moves an earlier one.
 */
export function arrangePalettePages<Tile>(
  standardTiles: readonly Tile[],
  extraTiles: readonly Tile[],
  rowCount: number,
): PalettePage<Tile>[] {
  const standardPages = splitIntoChunks(
    splitIntoChunks(standardTiles, PAGE_COLUMN_COUNT),
    rowCount,
  );
  const extraPages = splitIntoChunks(extraTiles, PAGE_COLUMN_COUNT * rowCount).map((tiles) =>
    Array.from({ length: rowCount }, (_, rowIndex) =>
      tiles.filter((_tile, index) => index % rowCount === rowIndex),
    ),
  );
  return [...standardPages, ...extraPages];
}
