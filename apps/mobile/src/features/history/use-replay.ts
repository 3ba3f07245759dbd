import type { TimelineSegment } from '@family-safety/contract/timeline';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { listReplayTimesMs } from './replay';

const STEP_INTERVAL_MS = 80;

interface ReplayState {
  /** The replayed Unix time in milliseconds. Null while the replay is stopped. */
  timeMs: number | null;
  isPlaying: boolean;
}

const STOPPED_STATE: ReplayState = { timeMs: null, isPlaying: false };

export interface Replay extends ReplayState {
  timesMs: number[];
  /** Moves to `timeMs` and pauses. */
  seekToTime: (timeMs: number) => void;
  /** Playing from the end starts again at the beginning. */
  togglePlayback: () => void;
  stopReplay: () => void;
}

export function useReplay(segments: TimelineSegment[]): Replay {
  const timesMs = useMemo(() => listReplayTimesMs(segments), [segments]);
  const [{ timeMs, isPlaying }, setState] = useState(STOPPED_STATE);
  const nextTimeMs = timeMs === null ? undefined : timesMs.find((stepTimeMs) => stepTimeMs > timeMs);
  const stopReplay = useCallback(() => setState(STOPPED_STATE), []);

  useEffect(() => {
    if (!isPlaying) return;
    const nextState = { timeMs: nextTimeMs ?? timeMs, isPlaying: nextTimeMs !== undefined };
    const timer = setTimeout(() => setState(nextState), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, timeMs, nextTimeMs]);

  function togglePlayback(): void {
    if (isPlaying || nextTimeMs !== undefined) setState({ timeMs, isPlaying: !isPlaying });
    else setState({ timeMs: timesMs[0] ?? null, isPlaying: true });
  }

  return {
    timesMs,
    timeMs,
    isPlaying,
    seekToTime: (newTimeMs) => setState({ timeMs: newTimeMs, isPlaying: false }),
    togglePlayback,
    stopReplay,
  };
}
