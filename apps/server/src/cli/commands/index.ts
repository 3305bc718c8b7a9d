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
    name: 'backup',
    arguments: '[--drill]',
    summary: 'Back up to every destination now. With --drill, also restore and verify a copy.',
    load: () => import('./backup'),
  },
  {
    name: 'restore',
    arguments: '[<file, folder or bucket>] [--key-file <file>] [--copy <name>] [--replace]',
    summary: 'Bring everything back from one copy and the recovery key.',
    load: () => import('./restore'),
  },
  {
    name: 'recovery-key',
    summary: 'Print the key that opens the backups. Keep it off this machine.',
    load: () => import('./recovery-key'),
  },
  {
    name: 'rotate-key',
    summary: 'Encrypt all private data under a new key. Stop every server first.',
    load: () => import('./rotate-key'),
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
