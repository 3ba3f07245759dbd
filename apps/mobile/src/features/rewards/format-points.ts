export function getPointsUnit(pointCount: number): string {
  return pointCount === 1 ? 'point' : 'points';
}

/** "1 point" or "5 points" */
export function formatPoints(pointCount: number): string {
  return `${pointCount} ${getPointsUnit(pointCount)}`;
}
