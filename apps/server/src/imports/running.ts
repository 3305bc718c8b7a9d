import { isProblem, Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { runWork, type Command, type Job, type Services, type Work } from '../platform';
import { check } from './check';
import { lockDraft } from './drafts';
import type { Run } from './kind';
import { KINDS } from './kinds';
import {
  importById,
  loadSheet,
  lockOwnImport,
  previewOf,
  runOf,
  seal,
  unseal,
  updateImport,
} from './records';
import type { ImportRow } from './tables';

/** The share of the time that checking takes. */
const CHECKED_PERCENT = 15;
const PERCENT_STEP = 5;

/** Imports and their reversals go one at a time, so that two of one file cannot both count. */
const waitForTurn = ({ db }: Work) => db.lockName('imports');

/** Each report is a transaction of its own, since the import's shows nothing until it commits. */
function progressReporter({ services, companyId }: Work, record: ImportRow) {
  let reported = 0;
  return async (share: number) => {
    const percent = Math.floor(CHECKED_PERCENT + share * (99 - CHECKED_PERCENT));
    if (percent < reported + PERCENT_STEP) return;
    reported = percent;
    await runWork(services, companyId, (work) => updateImport(work, record, { percent }));
  };
}

async function checkAgain(work: Work, run: Run, record: ImportRow) {
  const { sheets, ...layout } = previewOf(work, record);
  const sheet = await loadSheet(work, record.id, sheets, layout.sheet);
  const checked = await check(work, run, record.kind, sheet, layout);
  return { ...checked, preview: { ...checked.preview, sheets } };
}

async function importAll(work: Work, run: Run): Promise<void> {
  waitForTurn(work);
  const record = await importById(work, run.importId).executeTakeFirst();
  if (record?.status !== 'running') return;

  const { preview, counts, fingerprint, apply } = await checkAgain(work, run, record);
  // The books may have changed since the preview.
  if (counts.refused > 0 || preview.lacking.length > 0) {
    const again = { counts, preview: seal(work, preview) };
    updateImport(work, record, { ...again, status: 'draft', failure: 'import_has_errors' });
    return;
  }

  const progress = progressReporter(work, record);
  await progress(0);
  const undo = apply ? seal(work, await apply(progress)) : null;
  work.db.send(work.db.remove('importSlices').where('importId', '=', record.id));
  updateImport(work, record, {
    status: 'done',
    percent: 100,
    counts,
    fingerprint,
    undo,
    preview: null,
  });
}

/** Leaves a running import as a draft that says why nothing was imported. */
function fail(services: Services, companyId: string, failure: string, importId: string) {
  return runWork(services, companyId, async (work) => {
    const running = work.db.from('imports').selectAll().where('status', '=', 'running').forUpdate();
    const record = await running.where('id', '=', importId).executeTakeFirst();
    if (record) updateImport(work, record, { status: 'draft', percent: 0, failure });
  });
}

export const importJob: Job<Run> = {
  name: 'import',
  async run(services, companyId, run) {
    try {
      await runWork(services, companyId, (work) => importAll(work, run));
    } catch (error) {
      if (!isProblem(error)) services.log.error({ err: error }, 'import failed');
      await fail(services, companyId, isProblem(error) ? error.code : 'internal', run.importId);
    }
  },
};

export async function startImport(command: Command, { importId }: { importId: string }) {
  const draft = await lockDraft(command, importId);
  const { created, updated, unchanged, refused } = draft.counts;
  if (refused > 0 || previewOf(command, draft).lacking.length > 0)
    throw new Problem('import_has_errors');
  if (created + updated + unchanged === 0) throw new Problem('import_empty');

  command.enqueue(importJob, runOf(command, draft));
  return updateImport(command, draft, { status: 'running', percent: 0, failure: null });
}

export async function reverseImport(command: Command, input: ParsedInputOf<Api['reverseImport']>) {
  waitForTurn(command);
  const record = await lockOwnImport(command, input.importId);
  if (record.status === 'reversed') throw new Problem('already_reversed');
  if (record.status !== 'done') throw new Problem('import_not_reversible');

  // A repeat changed nothing, and has nothing to undo.
  if (record.undo) {
    const undo = unseal(command, record.undo);
    await KINDS[record.kind].reverse(command, runOf(command, record), undo, input.reason);
  }
  return updateImport(command, record, { status: 'reversed', undo: null });
}
