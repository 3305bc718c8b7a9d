import type { Role, Store, User } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface UserRow extends Omit<User, 'hasPin'> {
  passwordHash: string;
  pinHash: string | null;
  recoveryHash: string | null;
}

export interface SessionRow {
  id: string;
  userId: string;
  deviceId: string | null;
  generation: number;
  rotatedAt: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    companies: CompanyRow & { code: string; name: string; timeZone: string; createdAt: string };
    stores: CompanyRow & Store;
    roles: CompanyRow & Role;
    users: UserRow;
    sessions: CompanyRow & SessionRow;
    devices: CompanyRow & {
      id: string;
      name: string;
      receiptPrefix: string;
      userIds: string[];
      storeIds: string[];
      registeredAt: string;
      revokedAt: string | null;
    };
    guesses: CompanyRow & { target: string; count: number; lastAt: string };
  }
}
