import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { buildCommand } from '../../../test/command-factory';
import { NOW } from '../../../test/factories';
import { getCommandStatus } from './command-status';

test.each([
  ['only the server expires a command', { type: 'ring', state: 'queued' }, 20, 'queued'],
  ['an expiry is shown for 5 minutes', { type: 'ring', state: 'expired' }, 10, 'expired'],
  ['an older outcome is not shown', { type: 'ring', state: 'expired' }, 11, 'idle'],
  ['an acknowledged photo is in progress until its upload', { type: 'photo', state: 'done' }, 4, 'sent'],
  ['an acknowledged photo fails without an upload in time', { type: 'photo', state: 'done' }, 5, 'failed'],
  ['a completed power_off has no status of its own', { type: 'power_off', state: 'done' }, 0, 'idle'],
  ['an uploaded photo is done', { type: 'photo', state: 'done', resultUrl: '/v1/media/1' }, 0, 'done'],
] as const)('%s', (_rule, fields, elapsedMin, expectedStatus) => {
  const status = getCommandStatus(buildCommand(fields), addMilliseconds(NOW, elapsedMin * MINUTE_MS));

  expect(status).toBe(expectedStatus);
});
