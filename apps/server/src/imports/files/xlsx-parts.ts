import { IMPORT_LIMITS } from '@phone-retail/core';
import { Parser } from 'htmlparser2';
import { setImmediate } from 'node:timers/promises';
import { fromBufferPromise, type Entry } from 'yauzl';
import { tooLarge } from './sheet';

const MAX_PARTS = 5000;
const MAX_DEPTH = 64;

/** Tags come without their namespace prefix. `close` gets the text since the last opening tag. */
export interface XmlVisitor {
  open?(tag: string, attributes: Partial<Record<string, string>>): void;
  close?(tag: string, text: string): void;
}

/** Walks one XML file of a workbook. A file that is not there is an empty one. */
export type WalkPart = (path: string, visitor: XmlVisitor) => Promise<void>;

const localName = (tag: string) => tag.slice(tag.indexOf(':') + 1);

function parserFor(visitor: XmlVisitor): Parser {
  let text = '';
  let depth = 0;
  return new Parser(
    {
      onopentag(tag, attributes) {
        if (++depth > MAX_DEPTH) throw tooLarge();
        text = '';
        visitor.open?.(localName(tag), attributes);
      },
      ontext: (more) => void (text += more),
      onclosetag(tag) {
        depth--;
        visitor.close?.(localName(tag), text);
      },
    },
    { xmlMode: true },
  );
}

export async function openParts(file: Buffer): Promise<WalkPart> {
  const zip = await fromBufferPromise(file);
  if (zip.entryCount > MAX_PARTS) throw tooLarge();
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);

  let unzipped = 0;
  return async (path, visitor) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) return;
    // The declared size can be trusted: yauzl fails an entry as soon as it runs past it.
    unzipped += entry.uncompressedSize;
    if (unzipped > IMPORT_LIMITS.unzippedBytes) throw tooLarge();

    const parser = parserFor(visitor);
    const stream = await zip.openReadStreamPromise(entry);
    for await (const piece of stream.setEncoding('utf8')) {
      parser.write(piece as string);
      await setImmediate();
    }
    parser.end();
  };
}
