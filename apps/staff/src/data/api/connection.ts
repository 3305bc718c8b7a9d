import { Problem, ProblemBody, SECOND } from '@phone-retail/core';
import { createStore } from 'zustand/vanilla';
import { Unreachable, type Outage } from '../failures';
import type { Host } from '../host';
import { Repeater } from '../repeater';

const USUAL_DEADLINE = 4 * SECOND;
const PROBE_DEADLINE = 2.5 * SECOND;
const PROBE_EVERY = 2 * SECOND;

export interface Request {
  method: string;
  url: string;
  body?: string | undefined;
  headers?: Record<string, string>;
  deadlineMs?: number | undefined;
}

/** Requests to one server, each with a deadline, and the knowledge of whether it answers. */
export class Connection {
  readonly state = createStore<{ online: boolean; outage?: Outage }>(() => ({ online: true }));
  private readonly prober: Repeater;
  private readonly inFlight = new Set<AbortController>();

  constructor(
    private readonly host: Host,
    private readonly serverUrl: () => string,
  ) {
    this.prober = new Repeater(() => this.probe(), host.pace);
  }

  get online(): boolean {
    return this.state.getState().online;
  }

  /** Asks whether the server is there, and keeps asking while it is not. */
  check(): Promise<void> {
    return this.prober.runNow();
  }

  /** Fails at once while offline, so that nothing on the till waits for a dead network. */
  async send(request: Request, { evenIfOffline = false, serverUrl = this.serverUrl() } = {}) {
    if (!this.online && !evenIfOffline) throw new Unreachable(false, this.state.getState().outage);
    try {
      return await this.exchange(serverUrl, request);
    } catch (error) {
      if (error instanceof Unreachable && serverUrl === this.serverUrl()) {
        this.state.setState({ online: false, outage: error.outage });
        void this.check();
      }
      throw error;
    }
  }

  stop(): void {
    this.prober.stop();
  }

  private async probe(): Promise<number | null> {
    if (!this.serverUrl()) return null;
    try {
      await this.exchange(this.serverUrl(), {
        method: 'GET',
        url: '/api/health',
        deadlineMs: PROBE_DEADLINE,
      });
      return null;
    } catch (error) {
      const outage = error instanceof Unreachable ? error.outage : undefined;
      this.state.setState({ online: false, outage });
      for (const request of this.inFlight) request.abort();
      return PROBE_EVERY;
    }
  }

  private async exchange(serverUrl: string, request: Request): Promise<unknown> {
    const { method, url, body, headers, deadlineMs = USUAL_DEADLINE } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), deadlineMs / (this.host.pace ?? 1));
    this.inFlight.add(controller);

    let response: Response;
    let reply: unknown;
    try {
      response = await this.host.fetch(serverUrl + url, {
        method,
        body,
        headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
        signal: controller.signal,
      });
      reply = await response.json();
    } catch {
      // A Wi-Fi sign-in page or a proxy's error page ends here too, since it is not JSON.
      throw new Unreachable();
    } finally {
      clearTimeout(timer);
      this.inFlight.delete(controller);
    }

    const problem = response.ok ? undefined : ProblemBody.safeParse(reply).data;
    if (!response.ok && !problem) throw new Unreachable();
    if (problem?.code === 'unavailable' || problem?.code === 'disk_full')
      throw new Unreachable(true, problem.code);
    if (serverUrl === this.serverUrl() && !this.online)
      this.state.setState({ online: true, outage: undefined });
    if (problem) throw new Problem(problem.code, problem);
    return reply;
  }
}
