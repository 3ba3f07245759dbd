/** In UTF-16 code units, like every length in this module. */
const MAX_MESSAGE_PART_LENGTH = 94;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Splits a segment that exceeds `maxLength` with the next segmenter, and finally into code points. */
function listSegments(text: string, maxLength: number, [segmenter, ...finerSegmenters]: Intl.Segmenter[]): string[] {
  if (text.length <= maxLength) return [text];
  if (!segmenter) return Array.from(text);
  return [...segmenter.segment(text)].flatMap(({ segment }) => listSegments(segment, maxLength, finerSegmenters));
}

function splitText(text: string, maxLength: number, segmenters: Intl.Segmenter[]): string[] {
  const parts: string[] = [];
  let currentPart = '';
  for (const segment of listSegments(text, maxLength, segmenters)) {
    if (currentPart.length + segment.length > maxLength) {
      parts.push(currentPart);
      currentPart = '';
    }
    currentPart += segment;
  }
  return [...parts, currentPart];
}

/** UTF-16BE as hexadecimal digits, so no text can end a field or a frame. */
function encodeHexText(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex').toUpperCase();
}

export function encodeName(name: string, maxLength: number): string {
  const [firstPart = ''] = splitText(name, maxLength, [graphemeSegmenter]);
  return encodeHexText(firstPart);
}

export function encodeTextCommands(text: string): string[] {
  const parts = splitText(text, MAX_MESSAGE_PART_LENGTH, [wordSegmenter, graphemeSegmenter]);
  return parts.map((part) => `MESSAGE,${encodeHexText(part)}`);
}
