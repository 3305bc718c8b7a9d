import {
  Problem,
  toRequest,
  type InputOf,
  type ProblemBody,
  type ReplyOf,
  type Route,
} from '@phone-retail/core';

export type Call = <R extends Route>(
  route: R,
  input: InputOf<R>,
  headers?: Record<string, string>,
) => Promise<ReplyOf<R>>;

/** A plain API client for Node: the demo, the print relay, the benchmark and tests. It throws refusals. */
export function createClient(serverUrl: string, token?: () => string): Call {
  return async (route, input, headers) => {
    const { method, url, body } = toRequest(route, input);
    const response = await fetch(serverUrl + url, {
      method,
      body,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token()}` }),
        ...headers,
      },
    });
    const reply: unknown = await response.json();
    if (response.ok) return reply as never;
    const { code, ...details } = reply as ProblemBody;
    throw new Problem(code, details);
  };
}
