const NO_BREAK_SPACE = '\u00A0';

const NUMBER_AND_UNIT = /(\d) (m|km|s|min|h|MB|AM|PM|am|pm|(?:second|minute|hour|day|year|step|point)s?)\b/g;

/** Prevents a line break between a number and its unit, and before the separator "·". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(NUMBER_AND_UNIT, `$1${NO_BREAK_SPACE}$2`).replaceAll(' ·', `${NO_BREAK_SPACE}·`);
}
