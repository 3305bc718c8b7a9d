import {
  api,
  dayOf,
  MAX_EXPORT_ROWS,
  Problem,
  type Api,
  type Download,
  type ExportedList,
  type Page,
  type ParsedInputOf,
} from '@phone-retail/core';
import { runWork, type Reader } from '../../platform';
import { writeXlsx } from '../files';
import { balanceSheets } from './balances';
import { accountSheets } from './accounts';
import type { ListSheet, ListSheets } from './columns';
import { depositSheets } from './deposits';
import { goodsSheets } from './goods';
import { managementSheets } from './management';
import { loadNames, type Names } from './names';
import { peopleSheets } from './people';
import { priceProtectionSheets } from './price-protection';
import { reportSheets } from './reports';
import { stockWorkSheets } from './stock-work';
import { subsidySheets } from './subsidies';
import { tradeSheets } from './trade';
import { tradeInSheets } from './trade-ins';

const SHEETS: ListSheets = {
  ...tradeSheets,
  ...accountSheets,
  ...reportSheets,
  ...subsidySheets,
  ...depositSheets,
  ...goodsSheets,
  ...balanceSheets,
  ...tradeInSheets,
  ...priceProtectionSheets,
  ...stockWorkSheets,
  ...peopleSheets,
  ...managementSheets,
};

export const exportTitleOf = (list: ExportedList): string => SHEETS[list][0].title;

const ITEMS_PER_PAGE = 1000;

type ReadPage = (cursor?: string) => Promise<Page<never>>;

function toWrite(sheet: ListSheet<never>, first: Page<never>, readPage: ReadPage, names: Names) {
  const rowsOf = ({ items }: Page<never>) => items.flatMap((item) => sheet.rowsOf(item)) as never[];
  const [sample] = rowsOf(first) as unknown[];
  const columns = sheet.columns.filter(
    ({ read }) => !sample || read(sample as never, names) !== undefined,
  );

  async function* batches() {
    let written = 0;
    for (let page = first; ; page = await readPage(page.nextCursor)) {
      const rows = rowsOf(page);
      written += rows.length;
      if (written > MAX_EXPORT_ROWS) throw new Problem('export_too_large');
      yield rows.map((row) => columns.map(({ read }) => read(row, names) ?? null));
      if (page.nextCursor === null) return;
    }
  }
  return { name: sheet.title, columns, batches: batches() };
}

/**
 * Asks the list's own route for every page, as the caller. So its permission, store scope and
 * restricted fields hold here without being stated again.
 */
export async function exportList(
  { services, companyId, actor, read }: Reader,
  { list, filters }: ParsedInputOf<Api['exportList']>,
): Promise<Download> {
  const input = Object.fromEntries(filters.map(({ name, value }) => [name, value]));
  const readPage: ReadPage = (cursor) =>
    read(api[list], { ...input, cursor }, ITEMS_PER_PAGE) as Promise<Page<never>>;
  const first = await readPage();
  const names = await runWork(services, companyId, (work) => loadNames(work, actor.timeZone));

  const sheets: [ListSheet<never>, ...ListSheet<never>[]] = SHEETS[list];
  const file = await writeXlsx(sheets.map((sheet) => toWrite(sheet, first, readPage, names)));
  const today = dayOf(services.clock.now(), actor.timeZone);
  const days = input.from && input.to ? `${input.from}至${input.to}` : today;
  return { fileName: `${sheets[0].title} ${days}.xlsx`, base64: file.toString('base64') };
}
