export function buildReadmeText(now: Date): string {
  return `Your family's data from Family Safety Tracker
Exported on ${now.toUTCString()}

This archive shows where your children have been, and it has no password.
Keep it somewhere safe.

family.json        Your family and its members
account.json       Your own profile, notification choices and signed-in phones

Each watch has its own folder (watch-1, watch-2 and so on):

watch.json         The child and the watch
locations.gpx      The last 30 days as a track, which most map apps can open
locations.json     The same locations, with their accuracy and battery level
zones.json         Safe zones
alerts.json        Alerts and SOS presses of the last 30 days
messages.json      The chat
calls.json         When calls were made (calls are never recorded)
commands.json      Recent requests to locate, ring, take a photo or switch off
photos.json        Photos taken from the app, and who asked for them
health.json        Steps, exercise and sleep for each day
rewards.json       Points sent and redeemed
reward-goal.json   The goal that the child is saving for
settings.json      Contacts, alarms and quiet hours
media.json         A list of the files in the media folder
media              Photos and voice messages, each named after its "mediaId"

Any text editor opens the .json files. Times that end in Z are in UTC.
Dates and times of day are in the watch's time zone. Weekday 0 is Sunday.
`;
}

export function buildMissingFilesText(paths: string[]): string {
  return `We couldn't read these photos or voice messages, so they aren't in this archive.
Please export again later.

${paths.join('\n')}
`;
}
