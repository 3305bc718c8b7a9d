import { api, isProblem, Problem, toRequest, type Session } from '@phone-retail/core';
import type { Connection } from '../api/connection';
import type { Host } from '../host';

const KEY = 'tokens';

interface Pair {
  userId: string;
  /** Lasts through renewals, and tells two sessions of one user apart. */
  signInId: string;
  accessToken: string;
  refreshToken: string;
}

/** The signed-in user's tokens, shared with other tabs through the device's secrets. */
export class Tokens {
  private pair: Pair | undefined;
  private isHandingOver = false;
  private renewing: Promise<Pair> | undefined;

  constructor(
    private readonly host: Host,
    private readonly connection: Connection,
    /** The server no longer accepts the user's tokens. */
    private readonly onRefused: (problem: Problem) => void,
  ) {}

  get accessToken(): string | undefined {
    return this.pair?.accessToken;
  }

  async load(): Promise<string | undefined> {
    this.pair = await this.host.secrets.get<Pair>(KEY);
    return this.pair?.userId;
  }

  async keep(
    { user, accessToken, refreshToken }: Session,
    signInId = this.host.newId(),
  ): Promise<Pair> {
    const pair = { userId: user.id, signInId, accessToken, refreshToken };
    this.pair = pair;
    await this.host.secrets.set(KEY, pair);
    return pair;
  }

  async forget(): Promise<void> {
    this.pair = undefined;
    await this.host.secrets.remove(KEY);
  }

  /** The server ends the old session before the new one arrives, and that is no sign-out. */
  async handingOver(task: () => Promise<void>): Promise<void> {
    this.isHandingOver = true;
    await task().finally(() => (this.isHandingOver = false));
  }

  /** Runs a request with the access token, and once more with a new one if that has run out. */
  async use<Reply>(request: (accessToken: string) => Promise<Reply>): Promise<Reply> {
    const { pair } = this;
    if (!pair) throw new Problem('unauthenticated');
    try {
      return await request(pair.accessToken).catch(async (error: unknown) => {
        if (!isProblem(error, 'token_expired')) throw error;
        this.renewing ??= this.renew(pair).finally(() => (this.renewing = undefined));
        return request((await this.renewing).accessToken);
      });
    } catch (error) {
      const refused = isProblem(error, 'unauthenticated', 'account_disabled');
      // A late refusal of an earlier session's token says nothing about the present one.
      if (refused && this.isCurrent(pair) && !this.isHandingOver) this.onRefused(error);
      throw error;
    }
  }

  private isCurrent({ userId, signInId }: Pair): boolean {
    return this.pair?.userId === userId && this.pair.signInId === signInId;
  }

  private async renew(expired: Pair): Promise<Pair> {
    // Another tab may have rotated the refresh token since this one read it.
    const stored = (await this.host.secrets.get<Pair>(KEY)) ?? expired;
    if (stored.signInId !== expired.signInId) throw new Problem('token_expired');

    const request = toRequest(api.refreshSession, { refreshToken: stored.refreshToken });
    const session = (await this.connection.send(request)) as Session;
    if (!this.isCurrent(expired)) throw new Problem('token_expired');
    return this.keep(session, expired.signInId);
  }
}
