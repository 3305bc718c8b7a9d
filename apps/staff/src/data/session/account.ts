import {
  api,
  normalizeCode,
  toRequest,
  type Api,
  type InputOf,
  type PinProof,
  type ProblemCode,
  type Profile,
  type Session,
} from '@phone-retail/core';
import { createStore } from 'zustand/vanilla';
import { createCall, type Call } from '../api/client';
import { Connection } from '../api/connection';
import type { Host } from '../host';
import { keepRegistration, readRegistration } from './devices';
import { Tokens } from './tokens';

const KEY = 'account';

interface Saved {
  serverUrl: string;
  /** Remembered for the next sign-in. */
  companyCode: string;
  profile: Profile | null;
  storeId: string | null;
}

export interface AccountState extends Saved {
  /** False until what was saved has been read. */
  ready: boolean;
  /** Why the last user was signed out, if not by their own choice. */
  endedBy: ProblemCode | null;
}

/** Who is signed in, where, and in which store. It is saved, so that the app starts with no network. */
export class Account {
  readonly state;
  readonly connection: Connection;
  readonly tokens: Tokens;
  readonly call: Call;

  constructor(private readonly host: Host) {
    this.state = createStore<AccountState>(() => ({
      ready: false,
      serverUrl: host.serverUrl ?? '',
      companyCode: '',
      profile: null,
      storeId: null,
      endedBy: null,
    }));
    this.connection = new Connection(host, () => this.current.serverUrl);
    this.tokens = new Tokens(host, this.connection, (problem) => void this.end(problem.code));
    this.call = createCall(host, this.connection, this.tokens);
  }

  get current(): AccountState {
    return this.state.getState();
  }

  /** At launch, and whenever another tab has changed the account. */
  async load(): Promise<void> {
    const [saved, userId] = await Promise.all([
      this.host.storage.get<Saved>(KEY),
      this.tokens.load(),
    ]).catch(() => []);
    const profile = saved?.profile?.user.id === userId ? (saved?.profile ?? null) : null;
    const serverUrl = this.host.serverUrl ?? saved?.serverUrl ?? '';
    this.state.setState({ ...saved, serverUrl, profile, ready: true });
  }

  setServerUrl(serverUrl: string): Promise<void> {
    return this.save({ serverUrl });
  }

  rememberCompany(companyCode: string): Promise<void> {
    return this.save({ companyCode });
  }

  async signIn(input: InputOf<Api['signIn']>): Promise<void> {
    await this.begin(
      await this.call(api.signIn, { ...input, device: await this.deviceClaim(input.companyCode) }),
    );
  }

  /** The caller shows the recovery code, then calls `begin`. The same goes for `recover`. */
  async createCompany(input: InputOf<Api['createCompany']>) {
    return this.call(api.createCompany, { ...input, device: await this.deviceClaim('') });
  }

  async recover(input: InputOf<Api['recoverOwner']>) {
    return this.call(api.recoverOwner, {
      ...input,
      device: await this.deviceClaim(input.companyCode),
    });
  }

  async switchUser(proof: PinProof, onAccepted?: () => void): Promise<void> {
    const { storeId } = this.current;
    await this.tokens.handingOver(async () => {
      const session = await this.call(api.switchUser, { ...proof, storeId: storeId ?? '' });
      onAccepted?.();
      await this.begin(session, storeId);
    });
  }

  async begin(session: Session, storeId: string | null = null): Promise<void> {
    const { company, user, role, stores, device } = session;
    if (device)
      await keepRegistration(this.host, company.code, {
        ...device,
        serverUrl: this.current.serverUrl,
      });
    await this.tokens.keep(session);
    this.state.setState({ endedBy: null });
    await this.adopt({ company, user, role, stores }, storeId);
  }

  chooseStore(storeId: string): Promise<void> {
    return this.save({ storeId });
  }

  async refreshProfile(): Promise<void> {
    const profile = await this.call(api.getProfile, {});
    const { profile: known, storeId } = this.current;
    const isNews =
      known?.user.id === profile.user.id && JSON.stringify(known) !== JSON.stringify(profile);
    if (isNews) await this.adopt(profile, storeId);
  }

  /** Works offline too. The server is told if it can be. */
  async signOut(): Promise<void> {
    const headers = { authorization: `Bearer ${this.tokens.accessToken ?? ''}` };
    this.connection.send({ ...toRequest(api.signOut, {}), headers }).catch(() => undefined);
    await this.end(null);
  }

  private async end(endedBy: ProblemCode | null): Promise<void> {
    this.state.setState({ endedBy });
    await Promise.all([this.tokens.forget(), this.save({ profile: null, storeId: null })]);
  }

  private adopt(profile: Profile, wantedStoreId: string | null): Promise<void> {
    const { stores } = profile;
    const store = stores.length === 1 ? stores[0] : stores.find(({ id }) => id === wantedStoreId);
    return this.save({ profile, storeId: store?.id ?? null, companyCode: profile.company.code });
  }

  private async save(changes: Partial<Saved>): Promise<void> {
    this.state.setState(changes);
    const { serverUrl, companyCode, profile, storeId } = this.current;
    await this.host.storage.write([
      { put: KEY, value: { serverUrl, companyCode, profile, storeId } },
    ]);
    this.host.peers.tell('session');
  }

  private async deviceClaim(companyCode: string) {
    const registration = await readRegistration(this.host, normalizeCode(companyCode));
    return { name: this.host.deviceName, credential: registration?.credential };
  }
}
