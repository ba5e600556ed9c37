import { groupOf, type PublicLine, type PublicProposal } from '@sales-proposal/core';
import type { Words } from '../words';
import { isolate } from '../words/fill';
import type { Controls } from './controls';
import { LineRow } from './line-row';

/** A lone line is a block of its own. A group's lines gather where the first of them stands. */
function blocksOf(lines: PublicLine[]) {
  const blocks = new Map<string, { group: string | null; members: [PublicLine, number][] }>();
  lines.forEach((line, index) => {
    const group = groupOf(line);
    const key = group === null ? line.id : `group ${group}`;
    const block = blocks.get(key) ?? { group, members: [] };
    block.members.push([line, index]);
    blocks.set(key, block);
  });
  return [...blocks];
}

interface Props {
  proposal: PublicProposal;
  words: Words;
  controls: Controls | undefined;
}

export function LineList({ proposal: { lines, currency }, words, controls }: Props) {
  const Row = controls?.Row ?? LineRow;
  const row = ([line, index]: [PublicLine, number]) => (
    <Row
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
      <h2>{lines.every((line) => line.required) ? words.services : words.chooseServices}</h2>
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
