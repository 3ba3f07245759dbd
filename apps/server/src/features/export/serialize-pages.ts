import Handlebars from 'handlebars';
import type { LocationPointRow } from '../locations/locations.tables';

type TrackPoint = Pick<LocationPointRow, 'lat' | 'lng' | 'recordedAt'>;

/** Yields a JSON array with one record on each line. No page may be empty. */
export async function* serializeJsonArray(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const records of pages) {
    yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** XML 1.0 has no escape for control characters, U+FFFE or U+FFFF. */
function escapeXml(text: string): string {
  return Handlebars.escapeExpression(text.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ''));
}

/** `toFixed` prevents exponent notation, which GPX forbids, for a coordinate near zero. */
function serializeTrackPoint({ lat, lng, recordedAt }: TrackPoint): string {
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><time>${recordedAt.toISOString()}</time></trkpt>\n`;
}

/** Yields a GPX 1.1 document with one track. */
export async function* serializeGpx(trackName: string, pages: AsyncIterable<TrackPoint[]>): AsyncGenerator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield '<gpx version="1.1" creator="Family Safety Tracker" xmlns="http://www.topografix.com/GPX/1/1">\n';
  yield `<trk><name>${escapeXml(trackName)}</name><trkseg>\n`;
  for await (const points of pages) yield points.map(serializeTrackPoint).join('');
  yield '</trkseg></trk>\n</gpx>\n';
}
