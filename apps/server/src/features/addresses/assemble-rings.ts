/**
 * Joins `ways`, each a list of node ids, into closed rings. They may have any order and direction.
 * A ring that does not close, such as one that the extract's border cuts, is omitted.
 */
export function assembleRings(ways: number[][]): number[][] {
  const unusedWays = new Set(ways);

  function completeRing(firstWay: number[]): number[] | null {
    const ring = [...firstWay];
    while (ring[0] !== ring.at(-1)) {
      const endNodeId = ring.at(-1);
      const nextWay = [...unusedWays].find((way) => way[0] === endNodeId || way.at(-1) === endNodeId);
      if (!nextWay) return null;
      unusedWays.delete(nextWay);
      const orientedWay = nextWay[0] === endNodeId ? nextWay : nextWay.toReversed();
      ring.push(...orientedWay.slice(1));
    }
    return ring;
  }

  const rings: number[][] = [];
  for (const way of unusedWays) {
    unusedWays.delete(way);
    const ring = completeRing(way);
    if (ring) rings.push(ring);
  }
  return rings;
}
