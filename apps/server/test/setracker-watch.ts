import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { deriveShortId } from '../src/features/devices/watch-identity';
import { escapeBytes, unescapeBytes } from '../src/gateway/setracker/escaping';
import { encodeFrame, readKeyword, WIRE_ENCODING, type Frame } from '../src/gateway/setracker/frame';
import { FrameSplitter } from '../src/gateway/setracker/frame-splitter';
import { TOWN_CENTER } from './factories';
import { FrameLog } from './frame-log';

export const REPORT_STATUSES = { normal: '00000000', sos: '00010000', removed: '00100008' };

/** The server's replies. Every other frame from the server is a command. */
const REPLY_PATTERN = /^(LK|AL|TKQ2?|ICCID|(TK2?|JXTKR|CONFIG|INIT|RYIMEI|DEVPWDCHECKBIND)(,[01])+)$/;

export interface ReportFields {
  recordedAt?: Date;
  lat?: number;
  lng?: number;
  hasFix?: boolean;
  batteryPct?: number;
  steps?: number;
  status?: string;
}

interface SetrackerWatchOptions {
  port: number;
  clock?: { now(): Date };
  imei?: string;
  wireId?: string;
  /** The default is true. */
  hasEchoes?: boolean;
}

/** The fields that follow the keyword of a position or an alarm. */
export function formatReport({
  recordedAt = new Date(),
  lat = TOWN_CENTER.lat,
  lng = TOWN_CENTER.lng,
  hasFix = true,
  batteryPct = 80,
  steps = 0,
  status = REPORT_STATUSES.normal,
}: ReportFields): string {
  const time = recordedAt.toISOString().replace(/^20(..)-(..)-(..)T(..):(..):(..).*/, '$3$2$1,$4$5$6');
  const latitude = `${Math.abs(lat).toFixed(6)},${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(6)},${lng < 0 ? 'W' : 'E'}`;
  const position = `${hasFix ? 'A' : 'V'},${latitude},${longitude}`;
  return `${time},${position},0.00,0.0,0.0,9,100,${batteryPct},${steps},0,${status},1,255,452,1,1201,3301,150,0,15.0`;
}

export function decodeHexText(hexText: string): string {
  return Buffer.from(hexText, 'hex').swap16().toString('utf16le');
}

/** A SeTracker watch on a real TCP connection. It echoes each command whose keyword is not in `ignoredKeywords`. */
export class SetrackerWatch {
  readonly imei: string;
  readonly wireId: string;
  readonly ignoredKeywords = new Set<string>();
  /** The frames of the current connection. */
  received = new FrameLog<Frame>();
  /** Resolves when the current connection has closed. */
  closed: Promise<unknown> = Promise.resolve();
  private socket?: Socket;
  private readonly options: SetrackerWatchOptions;

  constructor(options: SetrackerWatchOptions) {
    this.options = options;
    this.imei = options.imei ?? generateWatchCredentials().imei;
    this.wireId = options.wireId ?? deriveShortId(this.imei);
  }

  /** Opens a connection and sends nothing. An earlier connection stays open, as it does after a loss of signal. */
  async connect(): Promise<this> {
    const splitter = new FrameSplitter();
    const socket = connect({ host: '127.0.0.1', port: this.options.port, noDelay: true });
    this.socket = socket;
    this.clearReceivedFrames();
    this.closed = new Promise((resolve) => socket.on('close', resolve).on('error', resolve));
    socket.on('data', (chunk) => {
      for (const frame of splitter.push(chunk.toString(WIRE_ENCODING)).frames) this.handleFrame(frame);
    });
    await once(socket, 'connect');
    return this;
  }

  disconnect(): void {
    this.socket?.end();
  }

  clearReceivedFrames(): void {
    this.received = new FrameLog();
  }

  sendRaw(data: string): void {
    if (this.socket?.writable) this.socket.write(data, WIRE_ENCODING);
  }

  send(content: string): void {
    this.sendRaw(encodeFrame({ vendor: '3G', wireId: this.wireId }, content));
  }

  sendHeartbeat({ steps = 0, batteryPct = 80 } = {}): Promise<string> {
    this.send(`LK,${steps},0,${batteryPct}`);
    return this.takeFrame('LK');
  }

  sendPosition(fields: ReportFields = {}, keyword = 'UD'): void {
    this.send(`${keyword},${formatReport({ recordedAt: this.options.clock?.now(), ...fields })}`);
  }

  sendAlarm(fields: ReportFields): Promise<string> {
    this.sendPosition(fields, 'AL');
    return this.takeFrame('AL');
  }

  pressSos(fields: ReportFields = {}): Promise<string> {
    return this.sendAlarm({ ...fields, status: REPORT_STATUSES.sos });
  }

  async sendVoice(amrBytes: Uint8Array): Promise<string> {
    this.send(`TK,${escapeBytes(amrBytes)}`);
    return (await this.received.take(({ content }) => /^TK,[01]$/.test(content))).content;
  }

  async sendPhoto(photo: Blob): Promise<void> {
    this.send(`img,5,270112102400,${escapeBytes(new Uint8Array(await photo.arrayBuffer()))}`);
  }

  /** Waits for the next frame with `keyword`, and returns its content. */
  async takeFrame(keyword: string): Promise<string> {
    return (await this.received.take(({ content }) => readKeyword(content) === keyword)).content;
  }

  async takeText(): Promise<string> {
    return decodeHexText((await this.takeFrame('MESSAGE')).slice('MESSAGE,'.length));
  }

  /** The code is the whole text of its message. */
  takeBindCode(): Promise<string> {
    return this.takeText();
  }

  async takeVoice(): Promise<Buffer> {
    const frame = await this.received.take(({ content }) => content.startsWith('TK,#!AMR'));
    return unescapeBytes(frame.content.slice('TK,'.length));
  }

  private handleFrame(frame: Frame): void {
    const keyword = readKeyword(frame.content);
    const { hasEchoes = true } = this.options;
    const needsEcho = hasEchoes && !REPLY_PATTERN.test(frame.content) && !this.ignoredKeywords.has(keyword);
    if (needsEcho) this.send(keyword === 'TK' ? 'TK,1' : keyword);
    this.received.add(frame);
  }
}
