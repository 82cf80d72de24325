import { CodedError, errorCodeOf } from './errors';

export interface Claim {
  bytes: number;
  /** Someone is looking at the screen for it, so it goes to the front. */
  urgent?: boolean;
}

interface Ticket extends Claim {
  alone: boolean;
  hadCompany: boolean;
}

/**
 * A phone kills a process that runs out of memory, so work is refused or kept
 * waiting beforehand, and runs side by side only while all of it fits.
 */
export class MemoryBudget {
  private readonly running = new Set<Ticket>();
  private readonly waiting: { ticket: Ticket; admit(): void }[] = [];
  /** Measured while nothing runs, since running work has taken an unknown share. */
  private capacity = 0;

  constructor(private readonly availableMemory: () => Promise<number>) {}

  async run<Result>(
    claim: Claim,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const ticket = { ...claim, alone: false, hadCompany: false };
    try {
      return await this.runInTurn(ticket, work);
    } catch (error) {
      if (errorCodeOf(error) === 'OUT_OF_MEMORY' && ticket.hadCompany) {
        return this.runInTurn({ ...ticket, alone: true }, work);
      }
      throw error;
    }
  }

  private async runInTurn<Result>(
    ticket: Ticket,
    work: () => Promise<Result>,
  ): Promise<Result> {
    await new Promise<void>(admit => {
      const firstOrdinary = this.waiting.findIndex(
        other => !other.ticket.urgent,
      );
      const place =
        ticket.urgent && firstOrdinary >= 0
          ? firstOrdinary
          : this.waiting.length;
      this.waiting.splice(place, 0, { ticket, admit });
      this.admitWhatFits();
    });
    try {
      if (!ticket.hadCompany) {
        await this.measureFor(ticket);
      }
      return await work();
    } finally {
      this.running.delete(ticket);
      if (this.running.size === 0) {
        this.capacity = 0;
      }
      this.admitWhatFits();
    }
  }

  private async measureFor({ bytes }: Claim): Promise<void> {
    this.capacity = await this.availableMemory();
    if (bytes > this.capacity) {
      throw new CodedError(
        'OUT_OF_MEMORY',
        `Needs ${bytes} bytes, and ${this.capacity} are free`,
      );
    }
    this.admitWhatFits();
  }

  private admitWhatFits(): void {
    for (let next = this.waiting[0]; next; next = this.waiting[0]) {
      const together = [...this.running, next.ticket];
      if (together.length > 1) {
        const bytes = together.reduce((sum, ticket) => sum + ticket.bytes, 0);
        if (bytes > this.capacity || together.some(ticket => ticket.alone)) {
          return;
        }
        together.forEach(ticket => (ticket.hadCompany = true));
      }
      this.waiting.shift();
      this.running.add(next.ticket);
      next.admit();
    }
  }
}
