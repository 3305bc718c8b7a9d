import type { Services } from '../platform';
import { openServices } from '../server';
import { upgrade } from './backups';
import { readSettings, type Settings } from './settings';
import { withStorage, type Data } from './storage';

/** Lends the server's data, brought up to date, to a command that does not listen. */
export function withData<Result>(
  task: (data: Data, settings: Settings) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings();
  return withStorage(settings, async (data) => {
    await upgrade(settings, data);
    return task(data, settings);
  });
}

export const withServices = <Result>(task: (services: Services) => Promise<Result>) =>
  withData(async (data, settings) => {
    const services = await openServices({ ...settings, ...data });
    return task(services).finally(() => services.database.close());
  });
