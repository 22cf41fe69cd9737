/** A share of cases that pass, with the cases that do not. */
export class Measure {
  total = 0;
  readonly misses: string[] = [];

  constructor(readonly name: string) {}

  count(passes: boolean, description: string): void {
    this.total++;
    if (!passes) this.misses.push(description);
  }

  toString(): string {
    const passed = this.total - this.misses.length;
    return `${((100 * passed) / this.total).toFixed(2).padStart(6)}%  ${this.name} (${passed} of ${this.total})`;
  }
}
