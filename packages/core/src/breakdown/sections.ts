import type { Amount } from '../money/amount';
import type { PublicLine } from '../offer/offer';
import { groupOf } from '../selection/rules';
import { subtotalOf } from './price';
import type { PricedLine } from './schema';

/** One line by itself, or all the lines of a choose-one group. */
export interface Block<L extends PublicLine = PublicLine> {
  group: string | null;
  allowsNone: boolean;
  lines: PricedLine<L>[];
}

export interface Section<L extends PublicLine = PublicLine> {
  /** Null for the lines that have no section. */
  name: string | null;
  /** Of its chosen lines. The sections' subtotals sum to the offer's. */
  subtotal: Amount;
  blocks: Block<L>[];
  lines: PricedLine<L>[];
}

/** A section or a group gathers where its first line stands, and a group stays whole in that line's section. */
export function sectionsOf<L extends PublicLine>(
  lines: readonly PricedLine<L>[],
  currency: string,
): Section<L>[] {
  const sections = new Map<string | null, Block<L>[]>();
  const groups = new Map<string | null, Block<L>>();
  for (const priced of lines) {
    const { section, groupAllowsNone } = priced.line;
    const group = groupOf(priced.line);
    let block = groups.get(group);
    if (!block) {
      block = { group, allowsNone: false, lines: [] };
      if (group !== null) groups.set(group, block);
      if (!sections.get(section)?.push(block)) sections.set(section, [block]);
    }
    block.lines.push(priced);
    block.allowsNone ||= group !== null && groupAllowsNone;
  }
  return [...sections].map(([name, blocks]) => {
    const members = blocks.flatMap((block) => block.lines);
    return { name, subtotal: subtotalOf(members, currency), blocks, lines: members };
  });
}
