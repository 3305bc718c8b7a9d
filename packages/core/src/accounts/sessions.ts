import * as z from 'zod';
import { Code, Done, Id, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { Password, Phone, Pin, Role, Store, User } from './staff';

const TypedSecret = secret(z.string().min(1).max(200));

export const Company = z.object({
  id: Id,
  code: z.string(),
  name: z.string(),
  timeZone: z.string(),
});
export type Company = z.output<typeof Company>;

/** Who is signed in, with their live rights and the open stores that they may work in. */
export const Profile = z.object({
  company: Company,
  user: User,
  role: Role,
  stores: z.array(Store),
});
export type Profile = z.output<typeof Profile>;

/** An app sends this at sign-in. Without a credential that still holds, it is registered anew. */
const DeviceClaim = z.object({
  name: text(60),
  credential: secret(z.string().max(300).optional()),
});

export const Device = z.object({
  id: Id,
  /** Starts every receipt number that this device makes. */
  receiptPrefix: z.string(),
  /** Outlives sign-out, and can only upload the device's queue. */
  credential: z.string(),
});
export type Device = z.output<typeof Device>;

export const Session = Profile.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  device: Device.optional(),
});
export type Session = z.output<typeof Session>;

/** The code is shown this once. */
const SessionWithRecoveryCode = Session.extend({ recoveryCode: z.string() });

export const PinProof = z.object({ userId: Id, pin: Pin });
export type PinProof = z.output<typeof PinProof>;

export const DemoGuide = z.object({
  companyCode: z.string(),
  people: z.array(
    z.object({ name: z.string(), role: z.string(), login: z.string(), password: z.string() }),
  ),
  pin: z.string(),
  /** Random digits after a prefix, up to 18 in all, make a code that the stand-in obeys. */
  paymentCodePrefixes: z.object({ success: z.string(), pending: z.string(), fail: z.string() }),
  printerPageUrl: z.string(),
});
export type DemoGuide = z.output<typeof DemoGuide>;

export const sessionRoutes = {
  getServerInfo: route({
    method: 'GET',
    path: '/api/server',
    summary: 'Whether a company can be created here, and how other devices reach this server',
    access: 'public',
    scope: 'company',
    reply: z.object({
      hasCompany: z.boolean(),
      signup: z.enum(['open', 'needs_setup_code', 'closed']),
      /** Null while the server listens on loopback only. */
      publicUrl: z.string().nullable(),
      demo: DemoGuide.nullable(),
    }),
  }),
  createCompany: route({
    method: 'POST',
    path: '/api/companies',
    summary: 'Create a company with its first store and its owner, and sign the owner in',
    access: 'public',
    scope: 'company',
    input: z.object({
      name: requiredText(60),
      storeName: requiredText(40),
      admin: z.object({ name: requiredText(30), phone: Phone, password: Password }),
      setupCode: secret(Code.optional()),
      device: DeviceClaim.optional(),
    }),
    reply: SessionWithRecoveryCode,
  }),
  signIn: route({
    method: 'POST',
    path: '/api/sessions',
    summary: 'Sign in with a phone number or user ID',
    access: 'public',
    scope: 'company',
    input: z.object({
      companyCode: Code,
      login: requiredText(40),
      password: TypedSecret,
      device: DeviceClaim.optional(),
    }),
    reply: Session,
  }),
  refreshSession: route({
    method: 'POST',
    path: '/api/sessions/refresh',
    summary: 'Trade a refresh token for new tokens; the old one holds for 60 s more',
    access: 'public',
    scope: 'company',
    input: z.object({ refreshToken: TypedSecret }),
    reply: Session,
  }),
  recoverOwner: route({
    method: 'POST',
    path: '/api/sessions/recovery',
    summary: "Set an owner's password with their recovery code, which is then replaced",
    access: 'public',
    scope: 'company',
    input: z.object({
      companyCode: Code,
      login: requiredText(40),
      recoveryCode: TypedSecret,
      password: Password,
      device: DeviceClaim.optional(),
    }),
    reply: SessionWithRecoveryCode,
  }),
  switchUser: route({
    method: 'POST',
    path: '/api/sessions/switch',
    summary: 'Hand a shared till to a colleague, by their PIN',
    access: 'signed-in',
    scope: 'named-store',
    input: PinProof.extend({ storeId: Id }),
    reply: Session,
  }),
  signOut: route({
    method: 'DELETE',
    path: '/api/sessions/current',
    summary: 'Sign out',
    access: 'signed-in',
    scope: 'company',
    reply: Done,
  }),
  getProfile: route({
    method: 'GET',
    path: '/api/me',
    summary: "The caller's company, role and stores",
    access: 'signed-in',
    scope: 'company',
    reply: Profile,
    topics: ['colleagues', 'roles', 'stores'],
  }),
  changePassword: route({
    method: 'PUT',
    path: '/api/me/password',
    summary: "Change one's own password, signing out everywhere else",
    access: 'signed-in',
    scope: 'company',
    input: z.object({ currentPassword: TypedSecret, password: Password }),
    reply: Done,
  }),
  setPin: route({
    method: 'PUT',
    path: '/api/me/pin',
    summary: "Set one's own PIN",
    access: 'signed-in',
    scope: 'company',
    input: z.object({ currentPassword: TypedSecret, pin: Pin }),
    reply: Done,
  }),
  renewRecoveryCode: route({
    method: 'POST',
    path: '/api/me/recovery-code',
    summary: "Replace an owner's own recovery code",
    access: 'roles.manage',
    scope: 'company',
    input: z.object({ currentPassword: TypedSecret }),
    reply: z.object({ recoveryCode: z.string() }),
  }),
};
