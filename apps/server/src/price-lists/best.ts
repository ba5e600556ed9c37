/** The first item with the highest score, if any scores above zero. */
export function best<Item>(items: readonly Item[], score: (item: Item) => number): Item | null {
  let winner: Item | null = null;
  let highest = 0;
  for (const item of items) {
    const points = score(item);
    if (points > highest) [winner, highest] = [item, points];
  }
  return winner;
}
