import { recordClip, type StopAction } from './record-clip';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function runRecording({ action = 'send' as StopAction, stopTimeMs = 90_000, interruptionTimeMs = Infinity }) {
  const recording = {
    getStatus() {
      const isRecording = Date.now() < interruptionTimeMs;
      return { isRecording, durationMs: isRecording ? Date.now() : 0, level: 0.5 };
    },
    save: jest.fn(),
    discard: jest.fn(),
  };
  const stopRequest = new Promise<StopAction>((resolve) => setTimeout(() => resolve(action), stopTimeMs));
  const outcome = recordClip(recording, { clipId: 'clip', stopRequest, onProgress: jest.fn() });
  await jest.runAllTimersAsync();
  return { outcome: await outcome, recording };
}

test('a recording of 1 s is sent', async () => {
  const { outcome } = await runRecording({ stopTimeMs: 1000 });

  expect(outcome).toMatchObject({ type: 'send', clip: { id: 'clip', durationS: 1 } });
});

test('a recording under 1 s is discarded', async () => {
  const { outcome, recording } = await runRecording({ stopTimeMs: 999 });

  expect(outcome).toEqual({ type: 'too_short' });
  expect(recording.discard).toHaveBeenCalled();
});

test('a canceled recording is not saved', async () => {
  const { recording } = await runRecording({ action: 'discard', stopTimeMs: 5000 });

  expect(recording.save).not.toHaveBeenCalled();
});

test('a recording stops at 60 s and becomes a draft', async () => {
  const { outcome } = await runRecording({ stopTimeMs: 90_000 });

  expect(outcome).toMatchObject({ type: 'keep', clip: { durationS: 60 } });
});

test('an interrupted recording becomes a draft with its last known duration', async () => {
  const { outcome } = await runRecording({ interruptionTimeMs: 7050 });

  expect(outcome).toMatchObject({ type: 'keep', clip: { durationS: 7 } });
});
