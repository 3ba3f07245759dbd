import type { CallEndReason } from '@family-safety/contract/calls';
import type { ApiErrorCode } from '../../errors/api-error';
import { describeError } from '../../errors/describe-error';
import { formatTimer } from '../../formatting/durations';

export type CallEnding =
  | { reason: CallEndReason | 'missed' | 'microphone_refused' | 'microphone_unavailable' }
  | { reason: 'answered_elsewhere'; answeredBy: string }
  | { reason: 'request_failed'; code: ApiErrorCode };

/** `durationMs` is null if the media never connected. */
export type CallOutcome = CallEnding & { endedAtMs: number; durationMs: number | null };

interface OutcomeDescription {
  title: string;
  subtitle?: string;
  message?: string;
  /** `retry` also offers to dial the watch's SIM number. */
  action?: 'retry' | 'call_again' | 'call_back' | 'open_settings';
}

interface OutcomeNames {
  childName: string;
  formatMember: (userId: string) => string;
}

function describeFailure(message: string): OutcomeDescription {
  return { title: 'Call failed', message, action: 'retry' };
}

export function describeOutcome(outcome: CallOutcome, { childName, formatMember }: OutcomeNames): OutcomeDescription {
  const duration = outcome.durationMs === null ? undefined : formatTimer(outcome.durationMs);
  switch (outcome.reason) {
    case 'hung_up':
    case 'canceled':
      return { title: 'Call ended', subtitle: duration, action: 'call_again' };
    case 'declined':
      return { title: 'Call declined', message: `${childName} can't talk right now.`, action: 'call_again' };
    case 'missed':
      return { title: 'Missed call', action: 'call_back' };
    case 'answered_elsewhere':
      return {
        title: `Answered by ${formatMember(outcome.answeredBy)}`,
        message: 'The call was taken on another phone.',
      };
    case 'no_answer':
      return {
        ...describeFailure('There was no answer. The watch may be switched off or have no signal.'),
        subtitle: 'Watch offline',
      };
    case 'connect_failed':
      return describeFailure("We couldn't connect to the watch. The signal may be too weak.");
    case 'connection_lost':
      return { ...describeFailure('The connection to the watch was lost.'), subtitle: duration };
    case 'microphone_unavailable':
      return describeFailure("We couldn't start your microphone. Another app may be using it.");
    case 'microphone_refused':
      return {
        title: 'Microphone access is off',
        message: `So that ${childName} can hear you, allow the microphone in your phone's settings.`,
        action: 'open_settings',
      };
    case 'request_failed':
      return outcome.code === 'call_busy'
        ? { title: 'Watch busy', message: `${childName} is on another call.`, action: 'call_again' }
        : describeFailure(describeError(outcome));
  }
}
