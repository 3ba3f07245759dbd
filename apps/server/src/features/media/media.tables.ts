import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { deviceHistories } from '../devices/devices.tables';

export const mediaFiles = pgTable(
  'media_files',
  {
    /** Also the file's key in the file storage. */
    id: uuid().primaryKey().defaultRandom(),
    /** Null marks a detached file: nobody can download it, and retention deletes it. */
    deviceId: uuid().references(() => deviceHistories.id, { onDelete: 'set null' }),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    createdAt: timestamptz().notNull(),
  },
  // With `byteCount`, the quota check reads only the index, instead of a heap page for each of the family's files.
  (table) => [index().on(table.deviceId, table.byteCount)],
);
export type MediaFileRow = typeof mediaFiles.$inferSelect;
/** The content type and size of a new file reach its row when it is attached. */
export type NewMediaFile = Pick<MediaFileRow, 'id' | 'contentType' | 'byteCount'>;
