/** Rounded to 100 m: "0.6 km" or "12 km". */
export function formatKilometers(distanceM: number): string {
  return `${Math.round(distanceM / 100) / 10} km`;
}

/** "640 m" or "5.2 km" */
export function formatDistance(distanceM: number): string {
  const roundedDistanceM = Math.round(distanceM / 10) * 10;
  return roundedDistanceM < 1000 ? `${roundedDistanceM} m` : formatKilometers(distanceM);
}
