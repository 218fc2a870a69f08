import type { CapBlocks } from './capBlocks';
import type { Cap } from './rules';

interface Gauge {
  blocks: CapBlocks;
  /** The total at which the cap is used up; infinite while no block of it applies. */
  ceiling: number;
  /** The JST minute at which the block opens or closes. */
  until: number;
  undecidable: boolean;
}

/** Which cap bounds a stay's total as a walk goes on. That can change only where a block opens or closes. */
export class CapGauges {
  /** The cap that is used up at the lowest total, and that total. */
  tightest: Cap | null = null;
  ceiling = Infinity;
  /** The JST minute up to which all this holds. */
  until = -Infinity;
  /** Whether it hangs on a date beyond the holiday list. */
  undecidable = false;
  /** Counts the openings and closings of blocks so far. */
  changes = 0;
  private gauges: Gauge[];

  constructor(caps: CapBlocks[]) {
    this.gauges = caps.map((blocks) => ({ blocks, ceiling: Infinity, until: -Infinity, undecidable: false }));
  }

  copy(): CapGauges {
    return Object.assign(new CapGauges([]), this, { gauges: this.gauges.map((gauge) => ({ ...gauge })) });
  }

  /** Moves on to a unit that starts at `minute`, with `total` owed before it. */
  moveTo(minute: number, total: number): void {
    const { gauges } = this;
    let tightest: Cap | null = null;
    let ceiling = Infinity;
    let until = Infinity;
    let undecidable = false;
    for (let index = 0; index < gauges.length; index++) {
      const gauge = gauges[index]!;
      if (minute >= gauge.until) this.enterBlock(gauge, minute, total);
      if (gauge.until < until) until = gauge.until;
      if (gauge.undecidable) undecidable = true;
      if (gauge.ceiling < ceiling) {
        ceiling = gauge.ceiling;
        tightest = gauge.blocks.cap;
      }
    }
    this.tightest = tightest;
    this.ceiling = ceiling;
    this.until = until;
    this.undecidable = undecidable;
  }

  private enterBlock(gauge: Gauge, minute: number, total: number): void {
    const block = gauge.blocks.from(minute);
    const inside = minute >= block.from;
    const applies = inside && block.applies;
    if (applies || gauge.ceiling !== Infinity) this.changes++;
    gauge.ceiling = applies ? total + gauge.blocks.cap.amountYen : Infinity;
    gauge.until = block.spent ? Infinity : inside ? block.to : block.from;
    gauge.undecidable = inside && block.undecidable;
  }
}
