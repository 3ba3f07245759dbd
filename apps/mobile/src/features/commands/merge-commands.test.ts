import fc from 'fast-check';
import { buildCommand } from '../../../test/command-factory';
import { buildId, buildInstant } from '../../../test/factories';
import { mergeCommands } from './merge-commands';

test.each(['done', 'failed', 'expired'] as const)('a command ends as %s in any order of arrival', (finalState) => {
  const updates = (['queued', 'sent', 'sent', finalState] as const).map((state) => buildCommand({ state }));

  fc.assert(
    fc.property(fc.shuffledSubarray(updates, { minLength: updates.length }), (shuffledUpdates) => {
      const commands = mergeCommands(shuffledUpdates.slice(0, 1), shuffledUpdates.slice(1));
      expect(commands).toEqual([buildCommand({ state: finalState })]);
    }),
    { seed: 1 },
  );
});

test('merged commands are ordered newest first', () => {
  const olderCommand = buildCommand({ id: buildId(1), createdAt: buildInstant(0) });
  const newerCommand = buildCommand({ id: buildId(2), createdAt: buildInstant(1) });

  const commands = mergeCommands([olderCommand], [newerCommand]);

  expect(commands).toEqual([newerCommand, olderCommand]);
});

test('a resultUrl that arrives after the state done is kept', () => {
  const acknowledgedCommand = buildCommand({ type: 'photo', state: 'done' });
  const uploadedCommand = { ...acknowledgedCommand, resultUrl: '/v1/media/1' };

  expect(mergeCommands([acknowledgedCommand], [uploadedCommand])).toEqual([uploadedCommand]);
});
