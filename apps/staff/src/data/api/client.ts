import {
  isProblem,
  SECOND,
  toRequest,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@phone-retail/core';
import { Unreachable } from '../failures';
import type { Host } from '../host';
import type { Tokens } from '../session/tokens';
import type { Connection, Request } from './connection';

// Signing in hashes a password, and a write may be large; a read is given up on sooner.
const WRITE_DEADLINE = 10 * SECOND;

export interface CallOptions {
  deadlineMs?: number;
}

export type Call = <R extends Route>(
  route: R,
  input: InputOf<R>,
  options?: CallOptions,
) => Promise<ReplyOf<R>>;

/** Calls any route of the route table as the signed-in user. */
export function createCall(host: Host, connection: Connection, tokens: Tokens): Call {
  // Only the latest, since an older write sent again after another is a new wish.
  let unanswered: { write: string; key: string } | undefined;

  async function send(route: Route, request: Request): Promise<unknown> {
    if (route.access === 'public') return connection.send(request, { evenIfOffline: true });
    const sendWith = (token: string) =>
      connection.send({
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${token}` },
      });
    return tokens.use(sendWith);
  }

  return async (route, input, { deadlineMs } = {}) => {
    const request = toRequest(route, input);
    if (route.method === 'GET') return (await send(route, { ...request, deadlineMs })) as never;

    const write = JSON.stringify(request);
    const key = unanswered?.write === write ? unanswered.key : host.newId();
    unanswered = undefined;
    try {
      const headers = { 'idempotency-key': key };
      return (await send(route, {
        ...request,
        headers,
        deadlineMs: deadlineMs ?? WRITE_DEADLINE,
      })) as never;
    } catch (error) {
      if (isInDoubt(error)) unanswered = { write, key };
      throw error;
    }
  };
}

/** Whether a failed call gave no verdict, as opposed to a refusal. */
export const isInDoubt = (error: unknown): boolean =>
  error instanceof Unreachable || isProblem(error, 'internal');

/** In doubt, and not because the request never left the device. */
export const mayHaveArrived = (error: unknown): boolean =>
  isInDoubt(error) && !(error instanceof Unreachable && !error.sent);
