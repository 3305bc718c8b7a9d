import { setImmediate } from 'node:timers/promises';

const ROWS_PER_SLICE = 2000;

export const slicesOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

/** Hands out a long list bit by bit, and lets waiting requests run in between. */
export async function* inSlices<Item>(items: readonly Item[], size = ROWS_PER_SLICE) {
  for (const slice of slicesOf(items, size)) {
    yield slice;
    await setImmediate();
  }
}

export async function forEachPolitely<Item>(items: readonly Item[], visit: (item: Item) => void) {
  for await (const slice of inSlices(items)) slice.forEach((item) => visit(item));
}
