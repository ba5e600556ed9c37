import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';

interface Props<Item> {
  rows: Item[] | undefined;
  index: number;
  /** Neighbours of one group share a card. It is also the card's heading, unless `headingOf` words that. */
  groupOf: (row: Item) => string;
  headingOf?: (group: string) => string;
}

/** One row of a virtualised list that reads as a card for each group. */
export function GroupedSlice<Item>({
  rows,
  index,
  groupOf,
  headingOf,
  children,
}: PropsWithChildren<Props<Item>>) {
  const [before, own = '', after] = [rows?.[index - 1], rows?.[index], rows?.[index + 1]].map(
    (row) => row && groupOf(row),
  );
  return (
    <>
      {own !== before && (
        <Column style={[styles.heading, index > 0 && styles.later]}>
          <Section title={headingOf?.(own) ?? own} />
        </Column>
      )}
      <CardSlice first={own !== before} last={own !== after}>
        {children}
      </CardSlice>
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 8 }, later: { paddingTop: 18 } });
