import type { ZoneIcon } from '@family-safety/contract/zones';

/** The first match wins, so "Grandma's house" is `family` and "School pool" is `sport`. */
const NAME_PATTERNS: { icon: ZoneIcon; pattern: RegExp }[] = [
  {
    icon: 'family',
    pattern: /\b(grand(ma|pa|d?ad|mother|father|parent)|gran|granny|nana?|aunt(ie|y)?|uncle|cousin)s?\b/i,
  },
  {
    icon: 'sport',
    pattern: /\b(sport|football|soccer|swim(ming)?|pool|gym|tennis|judo|karate|dance|ballet|stadium)s?\b/i,
  },
  { icon: 'school', pattern: /\b((pre)?school|primary|elementary|academy|college|nursery|kindergarten|class)\b/i },
  { icon: 'park', pattern: /\b(park|playground|garden|zoo|wood|forest)s?\b/i },
  { icon: 'home', pattern: /\b(home|house|flat|apartment)\b/i },
];

export function suggestZoneIcon(zoneName: string): ZoneIcon {
  return NAME_PATTERNS.find(({ pattern }) => pattern.test(zoneName))?.icon ?? 'place';
}
