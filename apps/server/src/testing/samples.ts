import type { Api, InputOf } from '@phone-retail/core';
import type { TestServer } from './server';
import type { Person, Shop } from './shop';

/** A shop with stock, and the person about to make the call. */
export type World = Shop & { server: TestServer; me: Person; unique(): string };

/**
 * For each route of an area, a request that succeeds for an owner and is about store A. The route
 * table's test builds its attacks from these, and fails for a route that has none.
 */
export type Samples = {
  [Name in keyof Api]?: (world: World) => InputOf<Api[Name]> | Promise<InputOf<Api[Name]>>;
};
