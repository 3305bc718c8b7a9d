import type { Services } from '../platform';
import { openServices } from '../server';
import { readSettings } from './settings';
import { withStorage } from './storage';

/** Lends the server's data to a command that does not listen. */
export function withServices<Result>(
  task: (services: Services) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings();
  return withStorage(settings, async (storage) => {
    const services = await openServices({ ...settings, ...storage });
    return task(services).finally(() => services.database.close());
  });
}
