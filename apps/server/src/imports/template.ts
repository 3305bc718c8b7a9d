import type { Download, ImportKind } from '@phone-retail/core';
import type { Command } from '../platform';
import { fieldsOpenTo } from './check';
import { writeXlsx } from './files';
import { KINDS } from './kinds';

/** Its code columns are formatted as text, which keeps Excel from rounding what is typed in them. */
export async function getTemplate(
  { actor }: Command,
  input: { kind: ImportKind },
): Promise<Download> {
  const kind = KINDS[input.kind];
  const fields = Object.values(fieldsOpenTo(actor, kind));
  const file = await writeXlsx([
    {
      name: kind.title,
      columns: fields.map(({ names, type: { format } }) => ({
        heading: names[0],
        format,
        width: format === 'text' ? 20 : 12,
      })),
      batches: [],
    },
    {
      name: '填写说明',
      columns: [
        { heading: '列', format: 'text', width: 16 },
        { heading: '怎么填', format: 'text', width: 80 },
      ],
      batches: [fields.map(({ names, hint = '选填' }) => [names[0], hint])],
    },
  ]);
  return { fileName: `${kind.title}导入模板.xlsx`, base64: file.toString('base64') };
}
