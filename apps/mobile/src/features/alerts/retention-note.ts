import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { DAY_MS } from '@family-safety/contract/time';

export const RETENTION_NOTE = `Alerts are kept for ${HISTORY_RETENTION_MS / DAY_MS} days.`;
