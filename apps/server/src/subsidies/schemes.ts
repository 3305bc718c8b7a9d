import type { Api, ParsedInputOf } from '@phone-retail/core';
import { found, type Work } from '../platform';

const allSchemes = ({ db }: Work) => db.from('subsidySchemes').selectAll();

export const loadScheme = async (work: Work, id: string) =>
  found(await allSchemes(work).where('id', '=', id).executeTakeFirst());

export const listSchemes = async (work: Work) => ({
  items: await allSchemes(work).orderBy('validFrom', 'desc').orderBy('id').execute(),
});

export function saveScheme(
  work: Work,
  { schemeId: id, ...asked }: ParsedInputOf<Api['saveSubsidyScheme']>,
) {
  const terms = {
    ...asked,
    categories: [...new Set(asked.categories)],
    evidence: [...new Set(asked.evidence)],
  };
  work.db.send(
    work.db
      .insertInto('subsidySchemes')
      .values({ id, ...terms })
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(terms)),
  );
  work.changed('subsidies', id);
  return { id, ...terms };
}
