import { setImmediate } from 'node:timers/promises';

const ROWS_PER_SLICE = 2000;

/** Hands out a long list bit by bit, and lets waiting requests run in between. */
export async function* inSlices<Item>(items: readonly Item[], size = ROWS_PER_SLICE) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}

export async function forEachPolitely<Item>(items: readonly Item[], visit: (item: Item) => void) {
  for await (const slice of inSlices(items)) slice.forEach((item) => visit(item));
}
