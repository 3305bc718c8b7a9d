import type * as z from 'zod';
import type { Permission } from '../accounts/permissions';
import type { Topic } from '../sync/topics';

/** Who may call: holders of a permission, any user, a device by its own credential, or anyone. */
export type Access = Permission | 'signed-in' | 'device' | 'public';

/**
 * Which stores a route may touch. The server enforces it:
 * - `company`: the data belongs to no store, or is open to all of them.
 * - `named-store`: the input's `storeId` must be one of the caller's.
 * - `own-stores`: the handler must check its records against the caller's stores, and the request
 *   fails if it never does.
 */
export type Scope = 'company' | 'named-store' | 'own-stores';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `{name}` in the path is an id. */
  path: `/api/${string}`;
  summary: string;
  access: Access;
  scope: Scope;
  /** The query of a GET or DELETE, otherwise the JSON body. */
  input?: z.ZodObject;
  /** In place of the usual limit on the body. */
  bodyBytes?: number;
  reply: z.ZodType;
  /** Changes that outdate the reply, so that a screen which shows it asks again. */
  topics?: readonly Topic[];
}

export const route = <const R extends Route>(definition: R): R => definition;

type PathIds<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathIds<Rest>
  : unknown;

/** What a caller passes: the path's ids and the input's fields in one object. */
export type InputOf<R extends Route> = PathIds<R['path']> &
  (R extends { input: z.ZodObject } ? z.input<R['input']> : object);

/** The same after validation, as a handler receives it. */
export type ParsedInputOf<R extends Route> = PathIds<R['path']> &
  (R extends { input: z.ZodObject } ? z.output<R['input']> : object);

export type ReplyOf<R extends Route> = z.output<R['reply']>;

export const PATH_ID = /\{(\w+)\}/g;

export const pathIdsOf = (route: Route): string[] =>
  Array.from(route.path.matchAll(PATH_ID), (match) => match[1] ?? '');

export const hasBody = (route: Route): boolean => !['GET', 'DELETE'].includes(route.method);

/** The HTTP request for a call, for whichever client sends it. */
export function toRequest<R extends Route>(route: R, input: InputOf<R>) {
  const fields = input as Record<string, unknown>;
  const pathIds = pathIdsOf(route);
  const path = route.path.replace(PATH_ID, (_, name: string) =>
    encodeURIComponent(String(fields[name])),
  );
  const rest = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !pathIds.includes(name),
  );
  if (hasBody(route)) {
    return { method: route.method, url: path, body: JSON.stringify(Object.fromEntries(rest)) };
  }
  const query = rest.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { method: route.method, url: query.length > 0 ? `${path}?${query.join('&')}` : path };
}
