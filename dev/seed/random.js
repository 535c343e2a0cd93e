import { createHash } from 'node:crypto';

/** A pseudorandom generator that gives the same sequence on every run. */
export function createRandom() {
  let counter = 0;

  /** Returns a number in [0, 1). */
  function drawFraction() {
    counter += 1;
    const digest = createHash('sha256').update(String(counter)).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  return {
    drawFraction,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[Math.floor(drawFraction() * items.length)],
    drawSample: (items, count) =>
      items
        .map(item => ({ item, sortKey: drawFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
