const LISTED_NAME_COUNT = 2;

/** "None yet", "Home and School" or "Home, School and 2 more" */
export function summarizeZoneNames(names: string[]): string {
  if (names.length === 0) return 'None yet';
  if (names.length <= LISTED_NAME_COUNT) return names.join(' and ');
  return `${names.slice(0, LISTED_NAME_COUNT).join(', ')} and ${names.length - LISTED_NAME_COUNT} more`;
}
