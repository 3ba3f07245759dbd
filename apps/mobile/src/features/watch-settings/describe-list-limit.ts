/** `itemCount` exceeds `maxCount` after a replacement by a watch that holds fewer items. */
export function describeListLimit(pluralNoun: string, itemCount: number, maxCount: number): string {
  const advice =
    itemCount > maxCount ? `Remove ${itemCount - maxCount}, so that they all fit.` : 'Remove one to add another.';
  return `This watch can have up to ${maxCount} ${pluralNoun}. ${advice}`;
}
