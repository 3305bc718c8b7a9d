import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { LOOPBACK, PrinterDevice, type PrinterCondition } from './device';
import { printerPage, type PrinterButton } from './page';
import { drawJob } from './picture';

export type { PrinterCondition };
export type PrinterStandIn = Awaited<ReturnType<typeof startPrinterStandIn>>;

/** A network receipt printer on loopback, with a page that shows what it has printed. */
export async function startPrinterStandIn({ port = 0, pagePort = 0 } = {}) {
  const device = new PrinterDevice(port);
  await device.switchOn();

  const set = (change: Partial<PrinterCondition>) => {
    Object.assign(device.condition, change);
  };
  const buttons = new Map<string | undefined, () => unknown>(
    Object.entries({
      on: () => device.switchOn(),
      off: () => device.switchOff(),
      'remove-paper': () => set({ paper: 'out' }),
      'load-paper': () => set({ paper: 'ok' }),
    } satisfies Record<PrinterButton, () => unknown>),
  );
  const press = async (button?: string) => {
    await buttons.get(button)?.();
  };

  const page = Fastify({ forceCloseConnections: true }).register(formBody);
  page.get('/', (_, reply) => reply.type('text/html; charset=utf-8').send(printerPage(device)));
  page.post<{ Querystring: { press?: string } }>('/', async (request, reply) => {
    await press(request.query.press);
    return reply.redirect('/', 303);
  });
  const url = await page.listen({ host: LOOPBACK, port: pagePort });

  return {
    ip: LOOPBACK,
    port: device.port,
    /** The page's address. */
    url,
    switchOn: () => device.switchOn(),
    switchOff: () => device.switchOff(),
    set,
    /** Each job's bytes, oldest first, without the status queries. */
    jobs: (): Buffer[] => [...device.jobs],
    /** A job as SVG; -1 is the latest. */
    picture(index: number): string {
      const job = device.jobs.at(index);
      if (!job) throw new RangeError(`The printer has no job ${index}`);
      return drawJob(job);
    },
    /** To mount the page elsewhere: serve this, and hand a POST's `?press=` to `press`. */
    html: () => printerPage(device),
    press,
    async close(): Promise<void> {
      await Promise.all([device.switchOff(), page.close()]);
    },
  };
}
