import { newId, randomCode, runWork, type Services } from '../platform';
import { replacePassword } from './credentials';
import { hashPassword } from './secrets';
import { findUser } from './sign-in';

/** For whoever runs the server. Returns the new password, or null if there is no such user. */
export async function resetPasswordAsOperator(
  services: Services,
  companyCode: string,
  login: string,
) {
  const { companyId, user } = await findUser(services, { companyCode, login });
  if (!user) return null;

  const password = randomCode(12);
  const passwordHash = await hashPassword(password);
  await runWork(services, companyId, (work) => {
    replacePassword(work, user.id, passwordHash);
    const input = { userId: user.id };
    work.db.insert('auditLog', [{ id: newId(), action: 'resetPassword', input, at: work.now }]);
  });
  return password;
}
