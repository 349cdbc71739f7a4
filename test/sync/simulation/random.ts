import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

export type Weighted<Value> = readonly (readonly [weight: number, value: Value])[];

export function createRandom(seed: number) {
  let drawCount = 0;

  /** Both bounds are inclusive. */
  function pickInteger(min: number, max: number): number {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}:${drawCount}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(0, items.length - 1)];
    assert.ok(item !== undefined, 'pickItem requires at least one item');
    return item;
  }

  function pickWeighted<Value>(options: Weighted<Value>): Value {
    return pickItem(options.flatMap(([weight, value]) => new Array<Value>(weight).fill(value)));
  }

  function pickBoolean(truePercent: number): boolean {
    return pickInteger(1, 100) <= truePercent;
  }

  return { pickInteger, pickItem, pickWeighted, pickBoolean };
}
