import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { slipToEscPos } from './escpos';
import { DEFAULT_RECEIPT_TEMPLATE, layOutReceipt, SAMPLE_RECEIPT } from './index';

const bundle = (contents) =>
  build({
    stdin: { contents, resolveDir: import.meta.dirname },
    bundle: true,
    write: false,
    metafile: true,
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'main'],
  });

test('a receipt is encoded with no Buffer or Node module, as on a phone', async () => {
  const template = { ...DEFAULT_RECEIPT_TEMPLATE, qrContent: '二维码' };
  const { outputFiles } = await bundle(`
    import { slipToEscPos } from './escpos';
    import { layOutReceipt, SAMPLE_RECEIPT } from './index';
    globalThis.bytes = slipToEscPos(layOutReceipt(SAMPLE_RECEIPT, template));
  `);
  // Expo's stands in for the engine's, and refuses all but UTF-8.
  const TextDecoder = class {
    constructor(label = 'utf-8') {
      if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
    }
  };
  const bareEngine = { template, TextDecoder, HermesInternal: {} };
  runInNewContext(outputFiles[0].text, bareEngine);
  expect([...bareEngine.bytes]).toEqual([...slipToEscPos(layOutReceipt(SAMPLE_RECEIPT, template))]);
});

test("core's main entry leaves the GBK table out", async () => {
  const { metafile } = await bundle(`export * from '../index';`);
  expect(Object.keys(metafile.inputs).filter((path) => path.includes('@exodus'))).toEqual([]);
});
