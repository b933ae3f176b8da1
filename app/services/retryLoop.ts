import type { Device } from './device';

const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 60_000;

/** Runs `round` on request, one at a time, and again with a growing delay while it fails. */
export class RetryLoop {
  private current: Promise<boolean> | null = null;
  private next: Promise<boolean> | null = null;
  private failures = 0;
  private cancelTimer?: () => void;

  constructor(
    private readonly round: () => Promise<void>,
    private readonly options: { later: Device['later']; signal: AbortSignal; idleDelayMs?: number },
  ) {
    options.signal.addEventListener('abort', () => this.cancelTimer?.());
  }

  /** Resolves, with whether it succeeded, after a round that began no earlier than this call. Never rejects. */
  run = (): Promise<boolean> => {
    if (!this.current) return (this.current = this.runRound());
    this.next ??= this.current.then(() => {
      this.next = null;
      return this.current ?? this.run();
    });
    return this.next;
  };

  private async runRound(): Promise<boolean> {
    const { later, signal, idleDelayMs } = this.options;
    this.cancelTimer?.();
    // Starting a tick later lets `current` be set before a round can ask for another.
    const succeeded = await Promise.resolve()
      .then(() => (signal.aborted ? Promise.reject(new Error('Ended')) : this.round()))
      .then(
        () => true,
        () => false,
      );
    this.current = null;
    this.failures = succeeded ? 0 : this.failures + 1;
    const delay = succeeded ? idleDelayMs : Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (this.failures - 1));
    if (delay !== undefined && !signal.aborted) this.cancelTimer = later(() => void this.run(), delay);
    return succeeded;
  }
}
