import { unescapeBytes } from './escaping';
import { readKeyword, type Frame } from './frame';
import { parseBatteryPct, parseCount, parseReport, type Report } from './parse-report';

/** The server uses nothing in these frames, but a watch repeats them until it has a reply. */
const REPLY_SUFFIXES_BY_KEYWORD = new Map([
  ['CONFIG', ',1'],
  ['INIT', ',1'],
  ['RYIMEI', ',1'],
  ['CALLLOG', ',1'],
  ['OXYGEN', ',1'],
  ['ICCID', ''],
  ['TKQ', ''],
  ['TKQ2', ''],
  ['BPHRT', ''],
  ['BTEMP2', ''],
]);

export interface Heartbeat {
  kind: 'heartbeat';
  stepCounter?: number;
  batteryPct?: number;
}

export interface ReportMessage extends Report {
  /** `backlog` is a position that the watch stored while it was offline. */
  kind: 'position' | 'backlog' | 'alarm';
}

export interface VoiceChunk {
  kind: 'voice_chunk';
  fileName: string;
  /** Counted from 1. */
  chunkNumber: number;
  chunkCount: number;
  bytes: Buffer;
}

export type Message =
  | Heartbeat
  | ReportMessage
  | VoiceChunk
  | { kind: 'voice'; keyword: string; bytes: Buffer }
  | { kind: 'photo'; bytes: Buffer<ArrayBuffer> }
  | { kind: 'bind_query' }
  | { kind: 'notice'; reply: string }
  /** The answer to a command. A frame with an unknown keyword is an echo that matches no command. */
  | { kind: 'echo'; keyword: string; isAccepted: boolean };

function splitFields(payload: string): string[] {
  return payload.split(',').map((field) => field.trim());
}

function decodeHeartbeat(vendor: string, [steps, rollCount, battery]: string[]): Heartbeat {
  if (battery === undefined) return { kind: 'heartbeat' };
  // Some SG firmware sends `0,battery,0`.
  const isBatteryInMiddle = vendor === 'SG' && steps === '0' && battery === '0';
  const batteryPct = parseBatteryPct(isBatteryInMiddle ? rollCount : battery);
  return { kind: 'heartbeat', stepCounter: parseCount(steps), batteryPct };
}

function decodeVoiceChunk(payload: string): VoiceChunk {
  const [, fileName = '', chunkNumber, chunkCount, ...audio] = payload.split(',');
  return {
    kind: 'voice_chunk',
    fileName,
    chunkNumber: parseCount(chunkNumber) ?? 0,
    chunkCount: parseCount(chunkCount) ?? 0,
    bytes: unescapeBytes(audio.join(',')),
  };
}

/** Never throws. */
export function decodeMessage({ vendor, content }: Pick<Frame, 'vendor' | 'content'>): Message {
  const sentKeyword = readKeyword(content);
  const keyword = sentKeyword.toUpperCase();
  const payload = content.slice(sentKeyword.length + 1);

  if (keyword === 'LK') return decodeHeartbeat(vendor, splitFields(payload));
  if (keyword.startsWith('UD2')) return { kind: 'backlog', ...parseReport(splitFields(payload)) };
  if (keyword.startsWith('UD') || keyword === 'WT') return { kind: 'position', ...parseReport(splitFields(payload)) };
  if (keyword.startsWith('AL')) return { kind: 'alarm', ...parseReport(splitFields(payload)) };
  if (/^TK2?$/.test(keyword) && payload.length > 1) return { kind: 'voice', keyword, bytes: unescapeBytes(payload) };
  if (keyword === 'JXTK') return decodeVoiceChunk(payload);
  if (keyword === 'IMG') return { kind: 'photo', bytes: unescapeBytes(payload.split(',').slice(2).join(',')) };
  if (keyword === 'DEVPWDCHECKBIND') return { kind: 'bind_query' };

  const replySuffix = REPLY_SUFFIXES_BY_KEYWORD.get(keyword);
  if (replySuffix !== undefined) return { kind: 'notice', reply: sentKeyword + replySuffix };
  // Only these two commands report a result. The echo of another can repeat its fields, as in `FLOWER,0`.
  return { kind: 'echo', keyword, isAccepted: !/^(TK|PHBX),0$/i.test(content) };
}
