import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

type RawTimeZone = (typeof rawTimeZones)[number];

export interface TimeZoneOption {
  /** An IANA name. */
  timeZone: string;
  /** "Ho Chi Minh City, Vietnam" */
  title: string;
  /** "Indochina Time · Hanoi, Haiphong" */
  subtitle: string;
}

function formatTitle({ mainCities, countryName }: RawTimeZone): string {
  return [mainCities[0], countryName].filter(Boolean).join(', ');
}

function buildOption(rawTimeZone: RawTimeZone): TimeZoneOption {
  const otherCities = rawTimeZone.mainCities.slice(1).join(', ');
  return {
    timeZone: rawTimeZone.name,
    title: formatTitle(rawTimeZone),
    subtitle: [rawTimeZone.alternativeName, otherCities].filter(Boolean).join(' · '),
  };
}

/** Splits `text` into lowercase words without diacritics. "đ" has no Unicode decomposition. */
function splitIntoWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('đ', 'd');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function isSearchMatch({ name, alternativeName, countryName, mainCities }: RawTimeZone, terms: string[]): boolean {
  const words = splitIntoWords([name, alternativeName, countryName, ...mainCities].join(' '));
  const hasWordWithPrefix = (prefix: string): boolean => words.some((word) => word.startsWith(prefix));
  // The joined terms match a name that English spells as one word, such as "Hà Nội".
  return terms.every(hasWordWithPrefix) || hasWordWithPrefix(terms.join(''));
}

/** Searches cities, countries and time zone names. The result is sorted by title; an empty `searchText` matches all. */
export function searchTimeZones(searchText: string): TimeZoneOption[] {
  const terms = splitIntoWords(searchText);
  const collator = new Intl.Collator('en');
  return rawTimeZones
    .filter((rawTimeZone) => isSearchMatch(rawTimeZone, terms))
    .map(buildOption)
    .sort((first, second) => collator.compare(first.title, second.title));
}

/** Also accepts the legacy names that phones report, such as "Asia/Saigon". */
export function describeTimeZone(timeZone: string): string {
  const rawTimeZone =
    rawTimeZones.find(({ name }) => name === timeZone) ?? rawTimeZones.find(({ group }) => group.includes(timeZone));
  return rawTimeZone ? formatTitle(rawTimeZone) : timeZone;
}
