import {
  api,
  isProblem,
  Problem,
  toRequest,
  type InputOf,
  type ProblemBody,
  type ReplyOf,
  type Route,
  type Session,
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
    const reply = await response.json();
    if (response.ok) return reply as never;
    const { code, ...details } = reply as ProblemBody;
    throw new Problem(code, details);
  };
}

/** A client for someone signed in, which renews their token when it runs out. */
export function clientFor(serverUrl: string, first: Session, connect = createClient) {
  let session = first;
  const send = connect(serverUrl, () => session.accessToken);
  const call: Call = async (route, input, headers) => {
    try {
      return await send(route, input, headers);
    } catch (error) {
      if (!isProblem(error, 'token_expired')) throw error;
      session = { ...session, ...(await connect(serverUrl)(api.refreshSession, session)) };
      return send(route, input, headers);
    }
  };
  return {
    get session() {
      return session;
    },
    call,
    /** Calls with the device's credential in place of the user's token. */
    upload: connect(serverUrl, () => first.device?.credential ?? ''),
  };
}

export type SignedIn = ReturnType<typeof clientFor>;
