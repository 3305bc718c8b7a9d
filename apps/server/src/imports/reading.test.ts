import { formatMoney, IMPORT_LIMITS, imeiCheckDigit, LIMITS, toYuan } from '@phone-retail/core';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { balance, barcode, count, day, Fault, imei, imeis, price, readCell, words } from './cells';
import { readSheets, writeXlsx } from './files';
import { KINDS } from './kinds';
import { layOut, matchColumns } from './layout';

const SEEDED = { seed: 5, numRuns: 60 };
const I1 = '869999010000019';

const rowsOf = async (file) => (await readSheets(Buffer.from(file)))[0].rows;
const refusalOf = (file) => rowsOf(file).catch((error) => error.code);
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

const awkward = fc.string({
  unit: fc.constantFrom(...'手机壳😀a1 ,;\t"\'\n<>&=_x0'),
  minLength: 1,
});
const table = fc
  .array(fc.tuple(awkward, awkward), { minLength: 1, maxLength: 8 })
  .map((rows) => [['名称', '备注'], ...rows.map((cells) => cells.map((cell) => `[${cell}]`))]);

/** A workbook of one sheet, from the XML of its parts. */
const workbook = (sheet, parts = {}) =>
  zipSync(
    Object.fromEntries(
      Object.entries({
        'xl/workbook.xml': '<workbook><sheets><sheet name="A" r:id="a"/></sheets></workbook>',
        'xl/_rels/workbook.xml.rels':
          '<Relationships><Relationship Id="a" Target="/xl/a.xml"/></Relationships>',
        'xl/a.xml': `<worksheet>${sheet}</worksheet>`,
        ...parts,
      }).map(([path, xml]) => [path, strToU8(xml)]),
    ),
  );

describe('files', () => {
  test('a CSV file gives the same cells with any delimiter, line ending and encoding', () =>
    fc.assert(
      fc.asyncProperty(
        table,
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.constantFrom(['', 'utf8'], ['\ufeff', 'utf8'], ['\ufeff', 'utf16le']),
        async (rows, delimiter, newline, [mark, encoding]) => {
          const lines = rows.map((cells) =>
            cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(delimiter),
          );
          const read = await rowsOf(Buffer.from(mark + lines.join(newline + newline), encoding));
          expect(read).toEqual(rows.map((cells, index) => ({ number: 2 * index + 1, cells })));
        },
      ),
      SEEDED,
    ));

  test('what another library writes is read back, numbers with all their digits', () =>
    fc.assert(
      fc.asyncProperty(table, fc.maxSafeNat(), async (rows, seed) => {
        fc.pre(!/_x[\da]{4}_/.test(rows.join()));
        const number = seed % 1e15;
        const file = await writeWorkbook([...rows, [number, 0.1 + 0.2]]).toBuffer();
        expect((await rowsOf(file)).map(({ cells }) => cells)).toEqual([
          ...rows,
          [String(number), '0.3'],
        ]);
      }),
      SEEDED,
    ));

  test('what is written is read back by another library, text as text and money as numbers', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1 }), fc.constant('_x0041_')),
        fc.nat(),
        async (text, fen) => {
          const columns = ['text', 'money', 'time'].map((format) => ({
            heading: format,
            format,
            width: 9,
          }));
          const file = await writeXlsx([
            { name: '表', columns, batches: [[[`=${text}.`, fen / 100, '2027-01-06 06:00']]] },
          ]);
          const [{ data }] = await readWorkbook(file);
          expect(data[1]).toEqual([
            `=${text}.`,
            Number(toYuan(fen)),
            new Date('2027-01-06T06:00Z'),
          ]);
          expect(Buffer.from(unzipSync(file)['xl/worksheets/sheet1.xml']).toString()).not.toContain(
            '<f',
          );
        },
      ),
      SEEDED,
    ));

  test('a cell is read as Excel shows it', async () => {
    const file = workbook(
      `<x:sheetData><x:row r="3"><x:c t="s"><x:v>0</x:v></x:c><c><v>8.69999010000019E+14</v></c><c s="1"><v>123</v></c>
        <c s="2"><v>46027.5</v></c><c r="F3" t="e"><f>VLOOKUP(1,A:B,2)</f><v>#N/A</v></c><c><v>1234567890123450000</v></c></x:row>
        <row><c r="B4"><f>1+1</f><v>2</v></c></row></x:sheetData><mergeCell ref="A3:A4"/>`,
      {
        'xl/sharedStrings.xml':
          '<sst><si><r><t>手机</t></r><r><t>壳</t></r><rPh><t>ké</t></rPh></si></sst>',
        'xl/styles.xml': `<s><numFmt numFmtId="176" formatCode="00000"/><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
          <cellXfs><xf numFmtId="0"/><xf numFmtId="176"/><xf numFmtId="31"/></cellXfs></s>`,
      },
    );
    expect(await rowsOf(file)).toEqual([
      {
        number: 3,
        cells: ['手机壳', I1, '00123', '2026-01-05', '', '#N/A', '1.23457E+18'],
        merged: [0],
      },
      { number: 4, cells: ['手机壳', '2'], merged: [0] },
    ]);
  });

  test('a file that cannot be read is refused with its cause', async () => {
    expect(await refusalOf(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).toBe('import_old_excel');
    expect(await refusalOf('<html><table><tr><td>名称')).toBe('import_old_excel');
    expect(await refusalOf(workbook('<row/>').subarray(0, 200))).toBe('import_unreadable');
    expect(await refusalOf(zipSync({ 'a.txt': strToU8('a') }))).toBe('import_unreadable');
    expect(await refusalOf(Buffer.from('89504e470d0a1a0a0000', 'hex'))).toBe('import_unreadable');
    expect(await refusalOf('\n,,\n')).toBe('import_empty');
    await expect(rowsOf('a,b\n1,2\n"3,4\n5,6')).rejects.toMatchObject({
      code: 'import_open_quote',
      details: { subject: '3' },
    });
  });

  test('a file past a limit is refused, also when only unzipping would show it', async () => {
    expect(await refusalOf('a\n'.repeat(IMPORT_LIMITS.rows + 1000))).toBe('import_too_large');
    expect(await refusalOf('a,'.repeat(IMPORT_LIMITS.columns + 1))).toBe('import_too_large');
    expect(await refusalOf(workbook('<row><c r="XFD1"><v>1</v></c></row>'))).toBe(
      'import_too_large',
    );
    expect(await refusalOf(workbook('<a>'.repeat(1000)))).toBe('import_too_large');

    const declaring = (size) => {
      const file = Buffer.from(workbook(' '.repeat(100_000)));
      file.writeUInt32LE(size, file.lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24);
      return file;
    };
    expect(await refusalOf(declaring(IMPORT_LIMITS.unzippedBytes + 1))).toBe('import_too_large');
    expect(await refusalOf(declaring(100))).toBe('import_unreadable');
  });

  test('any bytes give rows or a refusal', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array(), fc.nat(), fc.boolean(), async (noise, at, inWorkbook) => {
        const file = Buffer.from(inWorkbook ? workbook('<row><c><v>1</v></c></row>') : noise);
        if (inWorkbook) Buffer.from(noise).copy(file, at % file.length);
        await rowsOf(file).catch((error) => expect(error.code).toMatch(/^import_/));
      }),
      SEEDED,
    ));
});

describe('cells', () => {
  test('an amount is the same fen however it is spelt', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: LIMITS.price }), (fen) => {
        const [yuan, grouped] = [toYuan(fen), formatMoney(fen)];
        for (const cell of [
          yuan,
          grouped,
          fullWidth(grouped),
          `￥ ${yuan}`,
          `${yuan}元`,
          `${yuan}00`,
          `RMB${yuan}`,
          (fen / 100).toPrecision(17),
        ]) {
          expect(readCell(price, cell), cell).toBe(fen);
        }
        for (const cell of [`-${grouped}`, `¥-${yuan}`, `(${yuan})`])
          expect(readCell(balance, cell)).toBe(-fen);
      }),
      SEEDED,
    ));

  test('an IMEI is read whole, or refused once Excel has rounded it', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1e7, max: 99_999_999 }), (serial) => {
        const whole = `869999${serial}${imeiCheckDigit(`869999${serial}`)}`;
        for (const cell of [
          whole,
          `'${whole}`,
          `="${whole}"`,
          `${whole}.0`,
          fullWidth(whole),
          `\u202d${whole}\u202c`,
        ]) {
          expect(readCell(imei, cell), cell).toBe(whole);
        }
        const rounded = Number(whole).toExponential(5).toUpperCase();
        for (const cell of [rounded, String(Number(rounded))])
          expect(readCell(imei, cell)).toEqual(new Fault('digits_lost'));
      }),
      SEEDED,
    ));

  test.each([
    [price, '19.999', 'not_money'],
    [price, '29,90', 'not_money'],
    [price, '-1', 'out_of_range'],
    [price, '#N/A', 'formula_error'],
    [count(9999), '1.5', 'not_whole'],
    [barcode(), '6.90144E+12', 'digits_lost'],
    [imei, '869999010000018', 'imei_check_digit'],
    [day, '01/02/2026', 'not_date'],
    [day, '2026-02-30', 'not_date'],
    [words(), '手\ufffd壳', 'garbled'],
  ])('doubtful cell %# is refused', (type, cell, code) =>
    expect(readCell(type, cell)).toEqual(new Fault(code)),
  );

  test('counts, days and lists of IMEIs are read as people write them', () => {
    expect(
      ['１２', '12.00', '12 个', '1,200', '-'].map((cell) => readCell(count(9999), cell)),
    ).toEqual([12, 12, 12, 1200, undefined]);
    for (const cell of ['2026/1/5', '2026年1月5日', '20260105', '2026-01-05 09:30'])
      expect(readCell(day, cell)).toBe('2026-01-05');
    expect(readCell(imeis, `${I1}，869999010000027`)).toEqual([I1, '869999010000027']);
    expect(readCell(imeis, '86 999901 000001 9')).toEqual([I1]);
  });
});

describe('columns', () => {
  test.each(Object.keys(KINDS))(
    'those of %s are found under any of their names, in any order',
    (kind) => {
      const { fields } = KINDS[kind];
      const named = Object.entries(fields).map(([field, { names }]) =>
        fc.constantFrom(...names).map((name) => ({ field, name })),
      );
      const shuffled = fc
        .tuple(...named)
        .chain((all) => fc.shuffledSubarray(all, { minLength: 2 }));
      fc.assert(
        fc.property(
          shuffled,
          fc.constantFrom('$&', '*$&', '$&（必填）', ' $& :'),
          (columns, decorated) => {
            const cells = columns.map(({ name }) => name.replace(/.+/, decorated));
            const rows = [
              { number: 1, cells: ['星辰通讯 导出'] },
              { number: 3, cells },
            ];
            const layout = layOut(fields, { name: '', rows }, {});
            expect(layout.headerRow).toBe(3);
            expect(
              cells.map((_, index) => layout.columns.find(({ column }) => column === index)?.field),
            ).toEqual(columns.map(({ field }) => field));
          },
        ),
        SEEDED,
      );
    },
  );

  test('a likelier name wins, and a bracket can be part of a name', () => {
    const matched = matchColumns(KINDS.stock.fields, ['编号', 'IMEI(2)', 'IMEI(1)', '商品编码']);
    expect(Object.fromEntries(matched.map(({ field, column }) => [field, column]))).toMatchObject({
      sku: 3,
      imei: 2,
      imei2: 1,
    });
  });
});
