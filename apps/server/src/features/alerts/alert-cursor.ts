import { AppError } from '../../app-error';
import type { AlertRow } from './alerts.tables';

/** The sort key of the last alert of a page. */
export type AlertCursor = Pick<AlertRow, 'occurredAt' | 'sequence'>;

export function formatAlertCursor({ occurredAt, sequence }: AlertCursor): string {
  return `${occurredAt.getTime()}-${sequence}`;
}

export function parseAlertCursor(cursor: string): AlertCursor {
  const match = /^(\d{1,13})-(\d{1,15})$/.exec(cursor);
  if (!match)
    throw new AppError('invalid_input', `Invalid cursor: expected the nextCursor of a page, received ${cursor}`);
  return { occurredAt: new Date(Number(match[1])), sequence: Number(match[2]) };
}
