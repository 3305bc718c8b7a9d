// Bad inputs for an operation of the OpenAPI document. Each is a good input with one thing changed,
// so that what passes validation goes on to meet the handler and the database.
const UNKNOWN_ID = '018f0000-0000-7000-8000-000000000000';
const WRONG_KINDS = [undefined, null, true, 0, 'text', [], {}, [[null]]];
const ODD_TEXT = ['', ' ', 'a\0b', '\ud83d', `%_\\'"<{$1}>`, '😀\u202e\n', '__proto__', '-1'];
const LONGEST_LIST = 5000;

const BY_FORMAT = {
  uuid: [UNKNOWN_ID, '00000000-0000-0000-0000-000000000000', 'not-an-id'],
  date: ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', '2027-02-30T25:00:00Z'],
};

const choicesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(choicesOf) ?? [schema];

/** What the schema allows at its edges, and just beyond them. */
function edgesOf(schema, good) {
  const { type, format, minimum = -1e308, maximum = 1e308, maxLength = 100_000 } = schema;
  if (schema.enum) return schema.enum;
  if (type === 'boolean') return [false];
  if (type === 'integer' || type === 'number')
    return [minimum, minimum - 1, maximum, maximum + 1, 0.5, 2 ** 31];
  if (type === 'string')
    return BY_FORMAT[format] ?? [...ODD_TEXT, '９'.repeat(maxLength), 'A'.repeat(maxLength + 1)];
  if (type !== 'array') return [];
  const most = Math.min(schema.maxItems ?? Infinity, LONGEST_LIST);
  return [2, most, most + 1].map((length) => Array.from({ length }, () => good?.[0]));
}

/** Each change is a path into the input, and the value to put there. */
export function changesFor(schema, good, path = []) {
  const own = WRONG_KINDS.map((value) => ({ path, value, isEdge: false }));
  const deeper = choicesOf(schema).flatMap((choice) => [
    ...edgesOf(choice, good).map((value) => ({ path, value, isEdge: true })),
    ...Object.entries(choice.properties ?? {}).flatMap(([name, field]) =>
      changesFor(field, good?.[name], [...path, name]),
    ),
    ...(choice.items ? changesFor(choice.items, good?.[0], [...path, 0]) : []),
  ]);
  return [...own, ...deeper];
}

export function changed(input, [step, ...rest], value) {
  if (step === undefined) return value;
  const copy = typeof step === 'number' ? [...(input ?? [])] : { ...input };
  return Object.assign(copy, { [step]: changed(copy[step], rest, value) });
}

/** One schema for an operation's path ids, query and body. */
export function inputSchemaOf({ parameters = [], requestBody }) {
  const body = requestBody?.content['application/json'].schema.properties;
  const others = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  return { properties: { ...others, ...body } };
}

/** Unlike a client, this sends whatever it is given. */
export function requestOf({ path, method }, input) {
  const fields = { ...input };
  const escaped = (value) => encodeURIComponent(String(value).toWellFormed());
  const url = path.replace(/{(\w+)}/g, (_, name) => {
    delete fields[name];
    return escaped(input[name]);
  });
  if (!['GET', 'DELETE'].includes(method)) return { method, url, body: JSON.stringify(fields) };
  const query = Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []].flat().map((each) => `${name}=${escaped(each)}`),
  );
  return { method, url: `${url}?${query.join('&')}` };
}

export const NOT_AN_INPUT = [
  '{"name":',
  'null',
  '[]',
  '{"__proto__":{"isOwner":true}}',
  '['.repeat(100_000) + ']'.repeat(100_000),
  Buffer.from([0xff, 0xfe, 0x00, 0x7b]),
];
