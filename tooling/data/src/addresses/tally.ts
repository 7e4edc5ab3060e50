const PROGRESS_EVERY = 100_000;
/** Registers have a stray bad row. Many mean a damaged file, which must not replace a county. */
const MOST_SKIPPED_SHARE = 0.05;

export const counted = (count: number): string => count.toLocaleString('en');

/** Counts one file's records, and says how its reading goes. */
export class Tally {
  private read = 0;
  private skipped = 0;
  private firstFault = '';

  constructor(private readonly say: (line: string) => void) {}

  /** Whether `result` is a record, and not what was wrong with one. */
  accepts<Item extends object>(result: Item | string, row: number): result is Item {
    if (typeof result === 'string') {
      this.skipped++;
      this.firstFault ||= `row ${row}: ${result}`;
      return false;
    }
    if (++this.read % PROGRESS_EVERY === 0) this.say(`${counted(this.read)} rows…`);
    return true;
  }

  finish(): void {
    const { read, skipped, firstFault } = this;
    const total = read + skipped;
    if (total === 0) throw new Error('it lists no addresses, landmarks or road names.');
    if (read === 0 || skipped > Math.max(1, total * MOST_SKIPPED_SHARE)) {
      throw new Error(
        `${counted(skipped)} of ${counted(total)} rows are unreadable (${firstFault}).`,
      );
    }
    const faults = skipped > 0 ? `, ${counted(skipped)} skipped (${firstFault})` : '';
    this.say(`${counted(read)} read${faults}`);
  }
}
