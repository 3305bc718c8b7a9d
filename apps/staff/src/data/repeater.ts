/** Runs a task again and again, never two at once. The task says how long to wait for the next. */
export class Repeater {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private current: Promise<void> = Promise.resolve();
  private next: Promise<void> | undefined;
  private stopped = false;

  constructor(
    private readonly task: () => Promise<number | null>,
    private readonly pace = 1,
  ) {}

  /** Resolves when a run that began after this call has ended. */
  runNow(): Promise<void> {
    clearTimeout(this.timer);
    this.next ??= this.current.then(() => {
      this.next = undefined;
      return (this.current = this.run());
    });
    return this.next;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    if (this.stopped) return;
    const delay = await this.task().catch(() => RETRY_AFTER);
    clearTimeout(this.timer);
    if (delay === null || this.isStopped()) return;
    this.timer = setTimeout(() => void this.runNow(), delay / this.pace);
  }

  private isStopped = () => this.stopped;
}

const RETRY_AFTER = 3000;
