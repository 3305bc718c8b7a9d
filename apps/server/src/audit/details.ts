import {
  ExportedList,
  formatDateTime,
  formatMoney,
  RATE_PER_PERCENT,
  type AuditDetail,
} from '@phone-retail/core';
import { exportTitleOf } from '../imports';
import { CHOICES, LABELS, MONEY_LABELS } from './labels';

const MOST_DETAILS = 120;
const LONGEST_VALUE = 1500;
const SUBJECTS_SHOWN = 3;

const ID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;

/** The workings of a request, and pictures, which tell a reader nothing. */
const UNSHOWN = ['format', 'revision', 'authorId', 'filters', 'slip', 'logo'];
/** Fields whose text comes from a closed list. Any other text is a user's, and is shown as typed. */
const CHOSEN = [
  'action',
  'appliesTo',
  'basis',
  'color',
  'consent',
  'deal',
  'field',
  'kind',
  'look',
  'match',
  'method',
  'source',
  'status',
  'step',
  'type',
];
/** Fields whose text says what a request is about, when it makes a record rather than naming one. */
const NAMING = ['name', 'title', 'number', 'fileName', 'subject', 'month', 'list'];

type Fields = Record<string, unknown>;

/** A field of a request with its plain values. A group has none, and its own fields follow it. */
export interface Field {
  name: string;
  /** Of an item in a list, from 1. */
  position?: number | undefined;
  values: unknown[];
  siblings: Fields;
  depth: number;
}

const isGroup = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isId = (value: unknown): value is string => typeof value === 'string' && ID.test(value);

function* walk(siblings: Fields, depth: number): Generator<Field> {
  for (const [name, value] of Object.entries(siblings)) {
    if (UNSHOWN.includes(name)) continue;
    const values: unknown[] = Array.isArray(value) ? value : [value];
    if (!values.some(isGroup))
      yield { name, values: values.slice(0, MOST_DETAILS), siblings, depth };
    for (const [index, group] of values.filter(isGroup).entries()) {
      yield {
        name,
        position: values.length > 1 ? index + 1 : undefined,
        values: [],
        siblings,
        depth,
      };
      yield* walk(group, depth + 1);
    }
  }
}

/** The first fields of a request, in reading order. */
export function fieldsOf(input: Fields): { fields: Field[]; abridged: boolean } {
  const fields: Field[] = [];
  for (const field of walk(input, 0)) {
    if (fields.length === MOST_DETAILS) return { fields, abridged: true };
    fields.push(field);
  }
  return { fields, abridged: false };
}

export const idsIn = (fields: readonly Field[]): string[] =>
  fields.flatMap(({ values }) => values.filter(isId));

export interface Reading {
  names: ReadonlyMap<string, string>;
  timeZone: string;
  showsMoney: boolean;
}

function wordNumber(value: number, { name, siblings }: Field, { showsMoney }: Reading): string {
  if (name === 'rate' && siblings.basis !== 'each') return `${value / RATE_PER_PERCENT}%`;
  const isMoney =
    name in MONEY_LABELS || name === 'rate' || (name === 'value' && siblings.type === 'fixed');
  if (!isMoney) return String(value);
  return showsMoney ? formatMoney(value) : '***';
}

/** Empty for what says nothing, such as the id of a record that has no name. */
function wordValue(value: unknown, field: Field, reading: Reading): string {
  if (typeof value === 'boolean') return value ? '是' : '否';
  if (typeof value === 'number') return wordNumber(value, field, reading);
  if (typeof value !== 'string') return field.name.endsWith('Id') ? '' : '无';
  if (ID.test(value)) return reading.names.get(value) ?? '';
  const list = field.name === 'list' && ExportedList.safeParse(value).data;
  if (list) return exportTitleOf(list);
  if (INSTANT.test(value) && Date.parse(value)) return formatDateTime(value, reading.timeZone);
  return (CHOSEN.includes(field.name) && Object.hasOwn(CHOICES, value) && CHOICES[value]) || value;
}

export function detailsOf(fields: readonly Field[], reading: Reading): AuditDetail[] {
  return fields.flatMap((field, index) => {
    const { name, position, depth } = field;
    const words = field.values.map((value) => wordValue(value, field, reading)).filter(Boolean);
    const text = words.join('、');
    const hasMembers = (fields[index + 1]?.depth ?? 0) > depth;
    if (!text && !hasMembers) return [];

    const label = MONEY_LABELS[name] ?? LABELS[name] ?? name;
    const shown = text.length > LONGEST_VALUE ? `${text.slice(0, LONGEST_VALUE)}…` : text;
    return { name, label: position ? `${label} ${position}` : label, text: shown, depth };
  });
}

/** Nearly every request names a store, so that comes last. */
export function subjectOf(fields: readonly Field[], reading: Reading): string {
  const isNaming = ({ name, depth }: Field) => depth === 0 && NAMING.includes(name);
  const namesIn = (field: Field) =>
    field.values
      .filter((value) => isId(value) || (isNaming(field) && typeof value === 'string'))
      .map((value) => wordValue(value, field, reading));
  const isStore = ({ name }: Field) => name.startsWith('storeId');
  const inOrder = [...fields.filter((field) => !isStore(field)), ...fields.filter(isStore)];
  return [...new Set(inOrder.flatMap(namesIn))]
    .filter(Boolean)
    .slice(0, SUBJECTS_SHOWN)
    .join(' · ');
}
