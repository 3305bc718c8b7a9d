import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands for a load balancer or a floating address: one loopback port, for targets taken in turn. */
export async function startForwarder(...firstTargets: NetConnectOpts[]) {
  const sockets = new Set<Socket>();
  let targets = firstTargets;
  let turn = 0;

  function join(from: Socket, to: Socket) {
    sockets.add(from);
    from.setNoDelay().on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && to.destroy()).pipe(to);
  }
  const server = createServer((caller) => {
    const target = connect(targets[turn++ % targets.length]);
    join(caller, target);
    join(target, caller);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const hangUp = (some: Iterable<Socket>) => [...some].forEach((socket) => socket.destroy());
  onTestFinished(() => {
    hangUp(sockets);
    server.close();
  });

  return {
    port: server.address().port,
    pointAt(...others: NetConnectOpts[]) {
      targets = others;
    },
    /**
     * As when a machine loses power: open connections are neither answered nor closed. Loopback
     * never times out, so this returns the way to end them as TCP would at last.
     */
    goSilent() {
      const silent = [...sockets];
      for (const socket of silent) socket.unpipe().removeAllListeners('close');
      return () => hangUp(silent);
    },
  };
}
