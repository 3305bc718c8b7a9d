import { IdentifierNode, PostgresQueryCompiler } from 'kysely';

function memoized(convert: (name: string) => string) {
  const known = new Map<string, string>();
  return (name: string) => {
    let converted = known.get(name);
    if (converted === undefined) known.set(name, (converted = convert(name)));
    return converted;
  };
}

export const toSnakeCase = memoized((name) => name.replace(/[A-Z]/g, (c) => `_${c.toLowerCase()}`));

export const toCamelCase = memoized((name) =>
  name.replace(/_[a-z]/g, (pair) => pair.slice(1).toUpperCase()),
);

/** Does the work of Kysely's CamelCasePlugin without copying every query's tree. */
export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode): void {
    super.compileUnwrappedIdentifier(IdentifierNode.create(toSnakeCase(node.name)));
  }
}
