import { formatDieValue, getFaceValue, type DieKind } from '@/core';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Returns `16,666.7`. */
export function formatQuantity(quantity: number): string {
  return NUMBER_FORMAT.format(quantity);
}

/** Returns `1 roll` or `100,000 rolls`. */
export function formatRollCount(drawCount: number): string {
  return `${formatQuantity(drawCount)} ${drawCount === 1 ? 'roll' : 'rolls'}`;
}

/** Returns the number on the face at `faceIndex`; a Fudge face carries its sign. */
export function formatFace(faceIndex: number, kind: DieKind): string {
  return formatDieValue(getFaceValue(faceIndex + 1, kind), kind);
}
