import { createCable, type Cable } from '@anycable/core';
import { CHANGES_CHANNEL } from '@phone-retail/core';
import type { Host } from '../host';

const CONNECT_WITHIN = 10_000;

interface Listeners {
  onChanged(): void;
  onLost(): void;
}

/** The socket that says "changed". It never reconnects by itself: the sync loop renews it. */
export class ChangeSignal {
  connected = false;
  private cable: Cable | undefined;
  private openedAt = 0;

  constructor(
    private readonly host: Host,
    private readonly listeners: Listeners,
  ) {}

  keepOpen(serverUrl: string, token: string, storeId: string): void {
    if (
      this.cable &&
      (this.connected || Math.abs(this.host.now() - this.openedAt) < CONNECT_WITHIN)
    )
      return;
    this.close();

    const cable = createCable(`${serverUrl.replace(/^http/, 'ws')}/cable?token=${token}`, {
      websocketImplementation: this.host.WebSocket,
      logLevel: 'error',
    });
    this.cable = cable;
    this.openedAt = this.host.now();

    const lose = () => {
      if (this.cable !== cable) return;
      const wasConnected = this.connected;
      this.close();
      if (wasConnected) this.listeners.onLost();
    };
    cable.on('disconnect', lose);
    cable.on('close', lose);

    const channel = cable.subscribeTo(CHANGES_CHANNEL, { storeId });
    channel.on('message', () => this.listeners.onChanged());
    channel.on('connect', () => {
      this.connected = true;
      // Whatever changed between the last pull and now was announced to nobody.
      this.listeners.onChanged();
    });
  }

  close(): void {
    const { cable } = this;
    this.cable = undefined;
    this.connected = false;
    cable?.disconnect();
  }
}
