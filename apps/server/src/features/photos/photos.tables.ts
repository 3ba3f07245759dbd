import { bigserial, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';
import { deviceHistories } from '../devices/devices.tables';
import { mediaFiles } from '../media/media.tables';

/** A photo does not refer to its command, which retention deletes. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    deviceId: uuid()
      .notNull()
      .references(() => deviceHistories.id, { onDelete: 'cascade' }),
    /** The order of upload. */
    sequence: bigserial({ mode: 'number' }),
    mediaId: uuid()
      .notNull()
      .references(() => mediaFiles.id),
    thumbnailMediaId: uuid()
      .notNull()
      .references(() => mediaFiles.id),
    requestedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.deviceId, table.sequence),
    index().on(table.mediaId),
    index().on(table.thumbnailMediaId),
    index().on(table.requestedBy),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;
