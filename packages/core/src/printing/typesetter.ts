import { columnsOf, type PaperWidth, type TextRow } from './slip';
import { printable, printedWidth, wrap } from './text';

type Style = Pick<TextRow, 'bold' | 'double'>;

const spaces = (count: number) => ' '.repeat(count);
const row = (text: string, style: Style = {}): TextRow => ({ kind: 'text', text, ...style });
const paragraphs = (text: string) => text.trim().split(/\r\n|[\r\n]/);

function hang(label: string, text: string, columns: number): string[] {
  const lead = printable(label);
  const indent = printedWidth(lead);
  return wrap(text, columns - indent).map((line, at) => (at === 0 ? lead : spaces(indent)) + line);
}

/** Sets any text as rows that fit the paper. Every kind of slip is written with these. */
export function typesetter(widthMm: PaperWidth) {
  const columns = (style: Style = {}) => columnsOf(widthMm, style);

  const blank = (): TextRow[] => [row('')];

  // Hyphens, because Chinese printers disagree on the line-drawing characters.
  const rule = (stroke: '-' | '=' = '-'): TextRow[] => [row(stroke.repeat(columns()))];

  /** Keeps the writer's line breaks. */
  function centred(text: string, style?: Style): TextRow[] {
    return paragraphs(text)
      .flatMap((paragraph) => wrap(paragraph, columns(style)))
      .map((line) => {
        const margin = Math.floor((columns(style) - printedWidth(line)) / 2);
        return row((spaces(margin) + line).trimEnd(), style);
      });
  }

  /** Text after a short label, with later lines hanging under the first. */
  function labelled(label: string, text: string, style?: Style): TextRow[] {
    return hang(label, text, columns(style)).map((line) => row(line, style));
  }

  /** One text at each edge. The left one wraps short of the right, unless that would crush it. */
  function between(left: string, right: string, style?: Style): TextRow[] {
    const width = columns(style);
    const room = width - printedWidth(` ${printable(right)}`);
    const lefts = hang(left.startsWith(' ') ? '  ' : '', left, room >= width / 2 ? room : width);
    const rights = wrap(right, width);
    const shareALine = printedWidth(`${lefts.at(-1)} ${rights[0]}`) <= width;
    const shared = shareALine ? (lefts.pop() ?? '') : '';
    const ends = rights.map((line, index) => {
      const start = index === 0 ? shared : '';
      return start + spaces(width - printedWidth(start + line)) + line;
    });
    return [...lefts, ...ends].map((line) => row(line, style));
  }

  /** Double size if that fits one line, since large type reads badly when broken. */
  function prominent(...texts: string[]): Style {
    const double = printedWidth(printable(texts.join(' '))) <= columns({ double: true });
    return { bold: true, double };
  }

  return { blank, rule, centred, labelled, between, prominent };
}

export type Typesetter = ReturnType<typeof typesetter>;
