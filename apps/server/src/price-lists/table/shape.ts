import { filledColumns, type GridRow, hasFigures, isWording } from './columns';
import { headingWords, isPriceHeading } from './headings';

/** Where the priced rows of a table have had their figures, their texts and their names so far. */
export class Shape {
  readonly figures = new Set<number>();
  private readonly texts = new Set<number>();
  private readonly names = new Set<number>();
  private lastPattern = '';

  add(row: GridRow): void {
    // Later rows like the last one would add nothing.
    const pattern = `${row.figures.join()}/${row.cells.map((cell) => +(cell === '')).join('')}`;
    if (!hasFigures(row) || pattern === this.lastPattern) return;
    this.lastPattern = pattern;
    for (const column of filledColumns(row))
      (row.figures.includes(column) ? this.figures : this.texts).add(column);
    this.names.add(row.cells.findIndex(isWording));
  }

  /** Whether a row has its name or a figure where the table has had none, and has no heading to expect one. */
  isBrokenBy(row: GridRow | undefined, headings: string[]): boolean {
    if (!row || this.figures.size === 0) return false;
    const isStray = (column: number) =>
      !this.figures.has(column) &&
      (!headings[column] || (this.texts.has(column) && !isPriceHeading(headingWords(headings[column]))));
    const name = row.cells.findIndex(isWording);
    return row.figures.some(isStray) || (name >= 0 && !this.names.has(name));
  }
}
