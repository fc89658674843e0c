/** Stands where words were taken out, so that no pattern matches across the gap. */
const GAP = '_';

/** A pattern that matches whole words only. */
export const words = (source: string): RegExp =>
  new RegExp(`(?<=^| )(?:${source})(?= |$)`);

/**
 * A normalized question from which each reader takes the words it understands.
 * Whatever is left at the end was not understood.
 */
export class Sentence {
  constructor(public text: string) {}

  has(pattern: RegExp): boolean {
    return pattern.test(this.text);
  }

  take(pattern: RegExp, leaving = GAP): RegExpExecArray | null {
    const match = pattern.exec(this.text);
    if (match) this.cut(match.index, match[0].length, leaving);
    return match;
  }

  takeAll(pattern: RegExp): RegExpExecArray[] {
    const match = this.take(pattern);
    return match ? [match, ...this.takeAll(pattern)] : [];
  }

  cut(start: number, length: number, leaving = GAP): void {
    this.text =
      this.text.slice(0, start) + leaving + this.text.slice(start + length);
  }

  /** Where the word after the one at `position` starts. */
  nextWord(position: number): number {
    const space = this.text.indexOf(' ', position);
    return space < 0 ? this.text.length : space + 1;
  }

  get left(): string[] {
    return this.text.split(' ').filter(word => word && word !== GAP);
  }
}
