import {
  BUILT_IN_ROLES,
  DEFAULT_TIME_ZONE,
  MINUTE,
  Problem,
  ROLE_KEYS,
  type Api,
  type ParsedInputOf,
  type ReplyOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { v5 as nameBasedId } from 'uuid';
import {
  found,
  listCompanyIds,
  newId,
  NO_COMPANY,
  randomCode,
  type Visit,
  type Work,
} from '../platform';
import { renewRecoveryCode } from './credentials';
import { guess } from './guesses';
import { hashPassword } from './secrets';
import { openSessionOn } from './sessions';
import { addUser } from './staff';

type Founding = Visit<ReplyOf<Api['createCompany']>>;
type ServerInfo = ReplyOf<Api['getServerInfo']>;

export async function getServerInfo({ services, local }: Visit<ServerInfo>): Promise<ServerInfo> {
  const { openSignup, publicUrl, demo } = services.settings;
  const hasCompany = (await listCompanyIds(services)).length > 0;
  const firstRun = local ? 'open' : 'needs_setup_code';
  const signup = openSignup ? 'open' : hasCompany ? 'closed' : firstRun;
  return { hasCompany, signup, publicUrl, demo };
}

async function assertMayFound(
  { services, local, ip }: Founding,
  companyId: string,
  setupCode?: string,
) {
  const { settings } = services;
  if (settings.openSignup) return;
  if ((await listCompanyIds(services)).some((id) => id !== companyId))
    throw new Problem('signup_closed');
  if (local) return;

  const limit = { target: `setup ${ip}`, free: 5, longestWaitMs: 15 * MINUTE };
  const isRight = () => setupCode === settings.setupCode;
  if (!setupCode || !(await guess({ services, companyId: NO_COMPANY }, [limit], isRight))) {
    throw new Problem('setup_code_required');
  }
}

/** Two first companies that race each other both pass the check above; this lets one through. */
async function assertStillFirst({ db }: Work): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('first company'))`.execute(db);
  const { rows } = await sql`select id from company_directory() limit 1`.execute(db);
  if (rows.length > 0) throw new Problem('signup_closed');
}

export async function createCompany(visit: Founding, input: ParsedInputOf<Api['createCompany']>) {
  const { services, idempotencyKey } = visit;
  const { password, ...admin } = input.admin;
  // A repeat of the request must find its company again to be given the first answer.
  const companyId = idempotencyKey
    ? nameBasedId(services.vault.hash('company-id', idempotencyKey + admin.phone), NO_COMPANY)
    : newId();
  await assertMayFound(visit, companyId, input.setupCode);
  const passwordHash = await hashPassword(password);

  return visit.command({ companyId, userId: null }, async (work) => {
    const { db } = work;
    if (!services.settings.openSignup) await assertStillFirst(work);

    const storeId = newId();
    const roles = ROLE_KEYS.map((key) => {
      const role = BUILT_IN_ROLES[key];
      return { ...role, id: newId(), key, permissions: [...role.permissions] };
    });
    db.insert('companies', [
      { code: randomCode(6), name: input.name, timeZone: DEFAULT_TIME_ZONE, createdAt: work.now },
    ]);
    db.insert('feeds', [{ companyId }]);
    db.insert('stores', [
      { id: storeId, name: input.storeName, address: '', phone: '', active: true },
    ]);
    db.insert('roles', roles);

    const roleId = found(roles.find((role) => role.key === 'owner')).id;
    const owner = await addUser(work, { ...admin, roleId, storeIds: [storeId] }, passwordHash);
    return {
      ...(await openSessionOn(work, owner.id, input.device)),
      ...renewRecoveryCode(work, owner.id),
    };
  });
}
