interface Cell {
  x: number;
  y: number;
}

// prettier-ignore
const NEIGHBOURS = [[0, 1], [0, -1], [1, 0], [-1, 0], [1, 1], [1, -1], [-1, 1], [-1, -1]] as const;

const turnsOnly = (path: Cell[]) =>
  path.filter(({ x, y }, at) => {
    const [from, to] = [path[at - 1], path[at + 1]];
    return !from || !to || x - from.x !== to.x - x || y - from.y !== to.y - y;
  });

/** Gives one pen path for each blot of a bitmap. A path covers its blot and never leaves it. */
export function traceInk(width: number, height: number, isInk: (cell: Cell) => boolean): Cell[][] {
  const visited = new Set<number>();
  function claim({ x, y }: Cell): boolean {
    const isFresh =
      x >= 0 && x < width && y >= 0 && y < height && !visited.has(y * width + x) && isInk({ x, y });
    if (isFresh) visited.add(y * width + x);
    return isFresh;
  }

  function walk(start: Cell): Cell[] {
    const path: Cell[] = [];
    const wayBack: Cell[] = [];
    let usefulLength = 1;
    let pen: Cell | undefined = start;
    while (pen) {
      const { x, y }: Cell = pen;
      path.push(pen);
      const next = NEIGHBOURS.map(([dx, dy]): Cell => ({ x: x + dx, y: y + dy })).find(claim);
      if (next) {
        wayBack.push(pen);
        usefulLength = path.length + 1;
      }
      pen = next ?? wayBack.pop();
    }
    return path.slice(0, usefulLength);
  }

  const paths: Cell[][] = [];
  for (let x = 0; x < width; x++)
    for (let y = 0; y < height; y++) if (claim({ x, y })) paths.push(turnsOnly(walk({ x, y })));
  return paths;
}
