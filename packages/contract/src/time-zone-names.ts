/**
 * The names of a group have the same current rules. Hermes accepts only the names that the phone's system lists, and a
 * watch's time zone comes from another phone or from the picker: an older Android lacks "Europe/Kyiv", for example.
 */
const EQUIVALENT_NAME_GROUPS = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Chicago', 'US/Central'],
  ['America/Denver', 'US/Mountain', 'America/Ciudad_Juarez'],
  ['America/Los_Angeles', 'US/Pacific'],
  ['America/New_York', 'US/Eastern'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Coyhaique'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `timeZone`, or else an equivalent name that this runtime supports. Without one it returns undefined, for
 * which `Intl.DateTimeFormat` uses the runtime's own time zone instead of throwing.
 */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  const equivalentNames = EQUIVALENT_NAME_GROUPS.find((names) => names.includes(timeZone)) ?? [];
  return [timeZone, ...equivalentNames].find(isSupportedTimeZone);
}
