import { groupOf, isolate, type PricedLine } from '@sales-proposal/core';
import type { Words } from '../words';
import type { Controls } from './controls';
import { LineRow } from './line-row';

/** A lone line is a block of its own. A group's lines gather where the first of them stands. */
function blocksOf(lines: PricedLine[]) {
  const blocks = new Map<string, { group: string | null; members: [PricedLine, number][] }>();
  lines.forEach((priced, index) => {
    const { line } = priced;
    const group = groupOf(line);
    const key = group === null ? line.id : `group ${group}`;
    const block = blocks.get(key) ?? { group, members: [] };
    block.members.push([priced, index]);
    blocks.set(key, block);
  });
  return [...blocks];
}

interface Props {
  lines: PricedLine[];
  currency: string;
  words: Words;
  controls: Controls | undefined;
}

export function LineList({ lines, currency, words, controls }: Props) {
  const row = ([{ line, ...choice }, index]: [PricedLine, number]) => (
    <LineRow
      {...choice}
      key={line.id}
      line={line}
      index={index}
      currency={currency}
      words={words}
      updated={controls?.changes?.marked.includes(line.id) ?? false}
      overLimit={controls?.overLimitLineId === line.id}
      controls={controls?.lines}
    />
  );

  return (
    <section class="lines">
      <h2>{lines.every(({ line }) => line.required) ? words.services : words.chooseServices}</h2>
      {blocksOf(lines).flatMap(([key, { group, members }]) =>
        group === null ? (
          members.map(row)
        ) : (
          <fieldset key={key} class="group">
            <legend>
              {`${isolate(group)} `}
              <span class="muted">{words.chooseOne}</span>
            </legend>
            {members.map(row)}
          </fieldset>
        ),
      )}
      {lines.length === 0 && <p class="muted">{words.noServices}</p>}
      {!controls && (
        <noscript>
          <p class="callout">{words.needsScript}</p>
        </noscript>
      )}
    </section>
  );
}
