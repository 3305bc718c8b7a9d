import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './db';

/** Stands where a value will go. */
class Slot {
  constructor(readonly name: string) {}
}

const COMPANY = new Slot('companyId');

/**
 * A query that is built once rather than on every call, for the path of a sale. `build` gets
 * placeholders for its values, so it may pass them to the query but not look at them.
 */
export function statement<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;

  return (db: Db, values: Values): Compilable<Row> => {
    if (!compiled) {
      const slots = Object.fromEntries(Object.keys(values).map((name) => [name, new Slot(name)]));
      compiled = build(db.forCompany(COMPANY as never), slots as Values).compile();
    }
    const valueOf = (slot: Slot) =>
      slot === COMPANY ? db.companyId : values[slot.name as keyof Values];
    const parameters = compiled.parameters.map((each) =>
      each instanceof Slot ? valueOf(each) : each,
    );
    const filled = { ...compiled, parameters };
    return { compile: () => filled };
  };
}
