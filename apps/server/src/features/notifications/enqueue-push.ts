import type { PushData } from '@family-safety/contract/notifications';
import * as v from 'valibot';
import type { Transaction } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';

export interface FamilyPush {
  familyId: string;
  /** A member who does not receive the push, such as the one who caused it. */
  exceptUserId?: string;
  /** Neither `title` nor `body` contains coordinates, an address or chat text. */
  title: string;
  body: string;
  data: PushData;
}

export function enqueuePushes(transaction: Transaction, jobs: JobQueue, pushes: FamilyPush[]): Promise<void> {
  return jobs.enqueue(transaction, { name: 'push', dataSchema: v.object({}) }, pushes);
}
