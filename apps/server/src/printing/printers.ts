import { DONE, Problem, type Api, type ParsedInputOf, type PrintStatus } from '@phone-retail/core';
import {
  BY_ID,
  FollowUp,
  found,
  readPage,
  readSelection,
  type Collection,
  type Command,
  type Work,
} from '../platform';
import { printDirectly } from './direct';
import { findLinkId, printThrough } from './relay-hub';

const printersOf = ({ db }: Work, storeId: string) =>
  db.from('printers').selectAll().where('storeId', '=', storeId);

const findPrinter = ({ db }: Work, id: string) =>
  db.from('printers').selectAll().where('id', '=', id).executeTakeFirst();

async function loadOwnPrinter(command: Command, id: string) {
  const printer = found(await findPrinter(command, id));
  command.stores.require(printer.storeId);
  return printer;
}

export const listPrinters = (work: Work, input: ParsedInputOf<Api['listPrinters']>) =>
  readPage(printersOf(work, input.storeId), BY_ID, input);

export async function savePrinter(
  command: Command,
  { printerId: id, ...fields }: ParsedInputOf<Api['savePrinter']>,
) {
  const { db } = command;
  const before = await findPrinter(command, id);
  if (before && before.storeId !== fields.storeId) throw new Problem('forbidden');
  if (before) db.send(db.update('printers').set(fields).where('id', '=', id));
  else db.insert('printers', [{ ...fields, id }]);
  command.changed('printers', id, fields.storeId);
  return { ...fields, id };
}

export async function deletePrinter(command: Command, { printerId }: { printerId: string }) {
  const { storeId } = await loadOwnPrinter(command, printerId);
  command.db.send(command.db.remove('printers').where('id', '=', printerId));
  command.changed('printers', printerId, storeId);
  return DONE;
}

export async function print(command: Command, { printerId, slip }: ParsedInputOf<Api['print']>) {
  const { ip, port, storeId } = await loadOwnPrinter(command, printerId);
  const job = { printer: { ip, port }, slip };
  const linkId = await findLinkId(command, storeId);

  function send(): Promise<PrintStatus> | PrintStatus {
    if (linkId) return printThrough(command, linkId, job);
    // A hosted server's network is its operator's, not the shop's.
    return command.services.settings.openSignup ? 'no_relay' : printDirectly(job);
  }
  return new FollowUp<{ status: PrintStatus }>({ status: 'interrupted' }, async () => ({
    status: await send(),
  }));
}

export const printerCollection: Collection<'printers'> = {
  name: 'printers',
  read: (work, storeId, selection) => readSelection(printersOf(work, storeId), 'id', selection),
};
