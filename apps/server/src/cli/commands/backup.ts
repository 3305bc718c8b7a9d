import { parseArgs } from 'node:util';
import { backUp, runDrill, type Backups } from '../../backups';
import { OperatorError } from '../../host';
import { describeDelivery, verifyRestored, withBackups } from '../backups';
import { withData } from '../services';

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { drill: { type: 'boolean' } } });

  await withData((data, settings) =>
    withBackups(settings, data, async (backups) => {
      const deliveries = await backUp(backups);
      for (const delivery of deliveries) console.log(describeDelivery(delivery));
      if (values.drill) await drill(backups);

      const failed = deliveries.filter(({ failure }) => failure).length;
      if (failed > 0) throw new OperatorError(`${failed} of ${deliveries.length} copies failed.`);
    }),
  );
}

async function drill(backups: Backups): Promise<void> {
  const result = await runDrill(backups, { verify: verifyRestored });
  if (result?.failure) throw new OperatorError(`The drill failed. ${result.failure.detail}`);
  if (result) console.log(`The copy in ${result.location} restores, and its books agree.`);
}
