export interface Command {
  name: string;
  /** As shown after the name in the usage line. */
  arguments?: string;
  summary: string;
  /** Lazy, so that a command loads only the code it runs. */
  load(): Promise<{ run: (args: string[]) => Promise<void> }>;
}

export const COMMANDS: Command[] = [
  {
    name: 'start',
    summary: 'Run the server and the staff app until Ctrl-C.',
    load: () => import('./start'),
  },
  {
    name: 'demo',
    summary: 'Run a made-up chain of three stores, with stand-ins for providers and a printer.',
    load: () => import('./demo'),
  },
  {
    name: 'verify',
    summary: 'Recompute stock, money and totals from the ledgers, and list what differs.',
    load: () => import('./verify'),
  },
  {
    name: 'reset-password',
    arguments: '<company code> <phone or user ID>',
    summary: 'Give a user a new random password, and sign them out everywhere.',
    load: () => import('./reset-password'),
  },
  {
    name: 'print-relay',
    arguments: '[<server address> <pairing code>]',
    summary: "Pass a hosted server's print jobs to the printers on this network.",
    load: () => import('./print-relay'),
  },
];
