const NO_BREAK_SPACE = '\u00A0';

const NUMBER_AND_UNIT = /(\d) (m|km|s|min|h|MB|AM|PM|am|pm|(?:second|minute|hour|day|year|step|point)s?)\b/g;

/** Replaces the space between a number and its unit with a no-break space, so that no line ends between them. */
export function joinUnits(text: string): string {
  return text.replace(NUMBER_AND_UNIT, `$1${NO_BREAK_SPACE}$2`);
}
