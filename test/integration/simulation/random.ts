import { createHash } from 'node:crypto';

/** A deterministic source of choices: the same seed gives the same sequence. */
export function createRandom(seed: number) {
  let drawCount = 0;
  const drawBytes = () => createHash('sha256').update(`${seed}:${drawCount++}`).digest();
  const drawInteger = (bound: number) => drawBytes().readUInt32BE() % bound;
  return {
    drawInteger,
    drawId: () => drawBytes().toString('hex', 0, 16),
    pick: <Item>(items: readonly Item[]): Item | undefined => items[drawInteger(items.length)],
  };
}
