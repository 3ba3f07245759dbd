import type { Page } from '@family-safety/contract/primitives';

/** The inverse of `SequencePageQuerySchema`. */
export function formatSequenceCursor({ sequence }: { sequence: number }): string {
  return String(sequence);
}

/** `rows` comes from a query with the limit `pageSize + 1`: the extra row shows that another page exists. */
export function buildPage<Row, Item>(
  rows: Row[],
  pageSize: number,
  serializeRow: (row: Row) => Item,
  formatCursor: (lastRow: Row) => string,
): Page<Item> {
  const cursorRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize).map(serializeRow), nextCursor: cursorRow ? formatCursor(cursorRow) : null };
}
