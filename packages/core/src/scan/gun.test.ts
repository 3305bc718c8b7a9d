import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGunDetector } from './gun';

const I1 = '869999010000019';
const SEEDED = { seed: 2027, numRuns: 300 };

const PHYSICAL = { '-': 'Minus', '/': 'Slash', '.': 'Period', '\n': 'Enter', '\t': 'Tab' };
const plain = (character) => ({ '\n': 'Enter', '\t': 'Tab' })[character] ?? character;
const hidden = () => 'Process';
const fullWidth = (character) =>
  character < ' ' ? plain(character) : String.fromCharCode(character.charCodeAt(0) + 0xfee0);

function keys(text, { from = 0, gap = () => 8, naming = plain } = {}) {
  let timeStamp = from;
  return [...text].flatMap((character, index) => {
    timeStamp += gap(index);
    const code =
      PHYSICAL[character] ?? `${/\d/.test(character) ? 'Digit' : 'Key'}${character.toUpperCase()}`;
    const shiftKey = /[A-Z]/.test(character);
    const stroke = { key: naming(character), code, shiftKey, timeStamp };
    return shiftKey ? [{ key: 'Shift', code: 'ShiftLeft', timeStamp }, stroke] : [stroke];
  });
}

function hear(strokes) {
  const detector = createGunDetector();
  const steps = strokes.map((stroke) => detector.press(stroke));
  const codes = [...steps.map((step) => step.scanned), detector.flush()].filter(Boolean);
  return { codes, roles: steps.map((step) => step.role) };
}

describe('a scanner gun', () => {
  it.each([
    ['key names hidden by Pinyin', '\n', hidden],
    ['full-width digits', '\n', fullWidth],
    ['Tab at the end', '\t', plain],
    ['no suffix', '', hidden],
  ])('gives one whole IMEI with %s', (_, suffix, naming) => {
    expect(hear(keys(I1 + suffix, { naming })).codes).toEqual([I1]);
  });

  it('gives every code exactly, however its keys are named and ended', () => {
    const scan = fc.record({
      code: fc.stringMatching(/^[0-9A-Za-z/.-]{6,40}$/),
      suffix: fc.constantFrom('\n', '\t', '\n\n', ''),
      naming: fc.constantFrom(plain, hidden, fullWidth),
      gaps: fc.array(fc.integer({ min: 0, max: 35 }), { minLength: 1 }),
    });
    fc.assert(
      fc.property(fc.array(scan, { maxLength: 4 }), (scans) => {
        const strokes = scans.flatMap(({ code, suffix, naming, gaps }, index) =>
          keys(code + suffix, { from: index * 2000, naming, gap: (i) => gaps[i % gaps.length] }),
        );
        expect(hear(strokes).codes).toEqual(scans.map(({ code }) => code));
      }),
      SEEDED,
    );
  });

  it('keeps a code whole across a Bluetooth stall', () => {
    expect(hear(keys(`${I1}\n`, { gap: (i) => (i === 9 ? 200 : 8) })).codes).toEqual([I1]);
  });

  it('leaves out what a person typed just before', () => {
    const typed = keys('29', { gap: () => 150 });
    const { codes, roles } = hear([...typed, ...keys(`${I1}\n`, { from: 500 })]);
    expect(codes).toEqual([I1]);
    expect(roles.lastIndexOf('first')).toBe(typed.length);
  });

  it("claims its own Enter, twice if need be, but not a person's afterwards", () => {
    const { roles } = hear([...keys(`${I1}\n\n`), ...keys('\n', { from: 1000 })]);
    expect(roles.slice(-3)).toEqual(['gun', 'gun', 'other']);
  });

  it('needs a suffix to be believed about a short code', () => {
    expect(hear(keys('0012\n')).codes).toEqual(['0012']);
    expect(hear(keys('0012')).codes).toEqual([]);
    expect(hear(keys('12\n')).codes).toEqual([]);
  });

  it('keeps the fields of a 2-D code apart', () => {
    const separator = { key: ']', code: 'BracketRight', ctrlKey: true, timeStamp: 125 };
    const strokes = [...keys(I1), separator, ...keys('21ab\n', { from: 125 })];
    expect(hear(strokes).codes).toEqual([`${I1}\x1d21ab`]);
  });
});

describe('a person', () => {
  it('is never taken for a gun, however fast', () => {
    const gaps = fc.array(fc.integer({ min: 45, max: 400 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9a-z.\n]{1,40}$/), gaps, (text, gaps) => {
        const { codes, roles } = hear(keys(text, { gap: (i) => gaps[i % gaps.length] }));
        expect(codes).toEqual([]);
        expect(roles).not.toContain('gun');
      }),
      SEEDED,
    );
  });

  it('may hold a key down', () => {
    const held = keys('0000000000').map((stroke, index) => ({ ...stroke, repeat: index > 0 }));
    expect(hear(held).codes).toEqual([]);
  });
});
