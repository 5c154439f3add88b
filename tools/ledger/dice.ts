/** Seeded choices, so that a generated book or a failing run can be made again. */
export class Dice {
  constructor(private state: number) {}

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return ((this.state ^ (this.state >>> 15)) >>> 0) / 2 ** 32;
  }

  between(lowest: number, highest: number): number {
    return lowest + Math.floor(this.fraction() * (highest - lowest + 1));
  }

  chance(odds: number): boolean {
    return this.fraction() < odds;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  maybe<Value>(odds: number, value: Value): Value | undefined {
    return this.chance(odds) ? value : undefined;
  }

  some<Item>(most: number, make: () => Item): Item[] {
    return Array.from({ length: this.between(1, most) }, make);
  }
}
