import { parseArgs } from 'node:util';
import { resetPasswordAsOperator } from '../../accounts';
import { OperatorError } from '../../host';
import { withServices } from '../services';

export async function run(args: string[]): Promise<void> {
  const [companyCode, login] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!companyCode || !login)
    throw new OperatorError('Give the company code, then the phone number or user ID.');

  const password = await withServices((services) =>
    resetPasswordAsOperator(services, companyCode, login),
  );
  if (!password) throw new OperatorError(`Company ${companyCode} has no user ${login}.`);
  console.log(`The new password is ${password}. Change it after signing in.`);
}
