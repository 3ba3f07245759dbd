import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const LOCK_NOT_AVAILABLE_CODE = '55P03';

/** Returns the row of a statement that always yields exactly one, such as `INSERT … RETURNING`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Unexpected rowCount: expected 1, received ${rows.length}`);
  return row;
}

/** Drizzle wraps the driver's error in `cause`. */
export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.constraint === constraintName;
}

export function isLockTimeout(error: unknown): boolean {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof pg.DatabaseError && driverError.code === LOCK_NOT_AVAILABLE_CODE;
}
