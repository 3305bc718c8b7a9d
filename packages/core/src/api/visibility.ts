import * as z from 'zod';
import type { Permission } from '../accounts/permissions';

const guards = new WeakMap<z.core.$ZodType, Permission | 'nobody'>();

/** A field that only holders of the permission ever receive. */
export function restricted<Field extends z.ZodType>(permission: Permission, field: Field) {
  const marked = field.optional().describe(`Sent only with the permission ${permission}.`);
  guards.set(marked, permission);
  return marked;
}

/** An input that is never stored or logged, such as a password or payment code. */
export function secret<Field extends z.ZodType>(field: Field): Field {
  const marked = field.describe('Never stored as sent, logged or sent back.');
  guards.set(marked, 'nobody');
  return marked;
}

const innerTypeOf = ({ _zod: { def } }: z.core.$ZodType) =>
  'innerType' in def ? (def.innerType as z.core.$ZodType) : undefined;

/** Looks through wrappers such as the `optional` that `partial()` adds. */
export function guardOf(field: z.core.$ZodType): Permission | 'nobody' | undefined {
  const inner = innerTypeOf(field);
  return guards.get(field) ?? (inner && guardOf(inner));
}

type Filter = (value: unknown, permissions: readonly Permission[]) => unknown;

const keep: Filter = (value) => value;

function objectFilter(schema: z.ZodObject): Filter {
  const fields = Object.entries<z.core.$ZodType>(schema.shape).map(([name, field]) => ({
    name,
    guard: guardOf(field),
    filter: filterFor(field),
  }));
  return (value, permissions) => {
    const visible: Record<string, unknown> = {};
    for (const { name, guard, filter } of fields) {
      const field = (value as Record<string, unknown>)[name];
      if (field === undefined || guard === 'nobody') continue;
      if (guard && !permissions.includes(guard)) continue;
      visible[name] = field === null ? null : filter(field, permissions);
    }
    return visible;
  };
}

function unionFilter(schema: z.ZodDiscriminatedUnion): Filter {
  const key = schema.def.discriminator;
  const options = (schema.options as z.ZodObject[]).map((option) => ({
    tag: option.shape[key] as z.ZodType,
    filter: filterFor(option),
  }));
  return (value, permissions) => {
    const tagged = (value as Record<string, unknown>)[key];
    return options.find(({ tag }) => tag.safeParse(tagged).success)?.filter(value, permissions);
  };
}

// Any other container could carry a restricted field past the filter.
const OPAQUE = ['union', 'intersection', 'record', 'tuple', 'lazy', 'any', 'unknown'];

function buildFilter(schema: z.core.$ZodType): Filter {
  if (schema instanceof z.ZodObject) return objectFilter(schema);
  if (schema instanceof z.ZodDiscriminatedUnion) return unionFilter(schema);
  if (schema instanceof z.ZodArray) {
    const filter = filterFor(schema.element);
    return (items, permissions) => (items as unknown[]).map((item) => filter(item, permissions));
  }
  const inner = innerTypeOf(schema);
  if (inner) return filterFor(inner);
  const { def } = schema._zod;
  if (OPAQUE.includes(def.type)) throw new Error(`An API schema cannot hold a ${def.type}`);
  return keep;
}

const filters = new WeakMap<z.core.$ZodType, Filter>();

function filterFor(schema: z.core.$ZodType): Filter {
  let filter = filters.get(schema);
  if (!filter) filters.set(schema, (filter = buildFilter(schema)));
  return filter;
}

/**
 * The one place where fields are withheld. It keeps only what the schema declares, less secrets and
 * the restricted fields that these permissions do not open.
 */
export function visibleTo<Schema extends z.ZodType>(
  permissions: readonly Permission[],
  schema: Schema,
  value: z.output<Schema>,
): z.output<Schema> {
  return filterFor(schema)(value, permissions) as z.output<Schema>;
}
