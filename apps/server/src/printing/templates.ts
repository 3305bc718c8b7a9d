import { DONE, Problem, type Api, type ParsedInputOf, type ProblemCode } from '@phone-retail/core';
import {
  BY_ID,
  found,
  readPage,
  readSelection,
  type Collection,
  type Command,
  type Work,
} from '../platform';
import { convertLogo, type LogoRefusal } from './logo';

const allTemplates = ({ db }: Work) => db.from('printTemplates').selectAll();

export const listTemplates = (work: Work, page: ParsedInputOf<Api['listPrintTemplates']>) =>
  readPage(allTemplates(work), BY_ID, page);

export async function saveTemplate(
  command: Command,
  { templateId: id, ...fields }: ParsedInputOf<Api['savePrintTemplate']>,
) {
  const { db } = command;
  db.lockName('print templates');
  if (fields.isDefault) {
    const demoted = await db
      .update('printTemplates')
      .set({ isDefault: false })
      .where('isDefault', '=', true)
      .returning('id')
      .execute();
    for (const template of demoted) command.changed('printTemplates', template.id);
  }
  command.changed('printTemplates', id);
  return db
    .insertInto('printTemplates')
    .values({ ...fields, id, createdBy: command.actor.userId })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteTemplate(command: Command, { templateId }: { templateId: string }) {
  const { db, actor } = command;
  const { createdBy } = found(
    await allTemplates(command).where('id', '=', templateId).executeTakeFirst(),
  );
  if (createdBy !== actor.userId && !actor.isOwner) throw new Problem('forbidden');
  db.send(db.remove('printTemplates').where('id', '=', templateId));
  command.changed('printTemplates', templateId);
  return DONE;
}

const LOGO_PROBLEMS: Record<LogoRefusal, ProblemCode> = {
  too_many_bytes: 'logo_too_large',
  too_many_pixels: 'logo_too_large',
  not_an_image: 'logo_not_an_image',
  blank: 'logo_blank',
};

export async function logoFromUpload(base64: string) {
  const result = await convertLogo(Buffer.from(base64, 'base64'));
  if (!result.ok) throw new Problem(LOGO_PROBLEMS[result.reason]);
  return result.logo;
}

export const templateCollection: Collection<'printTemplates'> = {
  name: 'printTemplates',
  read: (work, _storeId, selection) => readSelection(allTemplates(work), 'id', selection),
};
