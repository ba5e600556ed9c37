import {
  type Block,
  formatShortMoney,
  isolate,
  isZero,
  type PricedLine,
  type Section,
  sectionsOf,
} from '@sales-proposal/core';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import { FOLD_ID, type PageData } from '../page-data';
import type { Words } from '../words';
import type { Controls } from './controls';
import { LineRow } from './line-row';
import { LiveText, UNTRANSLATED } from './live-text';
import { FIRST_FAR_ROW, FIRST_LATE_STEPPER, useFarLines, useReachedLines } from './long-list';
import { Tick } from './tick';

const ROWS_ON_FIRST_SCREEN = 3;

const hintOf = ({ allowsNone }: Block, words: Words) =>
  allowsNone ? words.chooseOneOrNone : words.chooseOne;

interface GroupProps {
  name: string;
  block: Block;
  /** The section's heading says all that the group's would. */
  isWholeSection: boolean;
  words: Words;
  controls: Controls | undefined;
  children: VNode[];
}

function Group({ name, block, isWholeSection, words, controls, children }: GroupProps) {
  const chosen = block.lines.find(({ selected }) => selected);
  return (
    <fieldset class="group">
      <legend class={isWholeSection ? 'unseen' : undefined}>
        <strong>{`${isolate(name)} `}</strong>
        <span class="muted">{hintOf(block, words)}</span>
      </legend>
      <div class="cards">{children}</div>
      {block.allowsNone && (
        <label class="line-head none">
          {words.noneOfThese}
          <Tick
            group={name}
            selected={!chosen}
            isLive={Boolean(controls)}
            onToggle={() =>
              controls?.lines.onChoose({ lineId: chosen?.line.id ?? '', selected: false }) ?? false
            }
          />
        </label>
      )}
    </fieldset>
  );
}

/** The group that is all of a section, and needs no heading of its own. */
const soleGroupOf = ({ name, blocks: [first, second] }: Section) =>
  first?.group && !second && (name === null || name === first.group) ? first : undefined;

interface Props extends Pick<PageData, 'proposal' | 'images' | 'words'> {
  lines: PricedLine[];
  headcount: number | null;
  controls: Controls | undefined;
}

export function Sections({ proposal, lines, headcount, images, words, controls }: Props) {
  const sections = sectionsOf(lines, proposal.currency);
  const indexes = useMemo(() => new Map(proposal.lines.map(({ id }, index) => [id, index])), [proposal]);
  const farLines = useFarLines(lines, headcount);
  const reached = useReachedLines(proposal);
  let drawn = 0;

  function row(priced: PricedLine) {
    const { id } = priced.line;
    const index = indexes.get(id) ?? 0;
    const position = drawn++;
    const isFar = position >= FIRST_FAR_ROW;
    const earlier = farLines[index];
    return (
      <LineRow
        key={id}
        id={position === Math.min(ROWS_ON_FIRST_SCREEN, lines.length) - 1 ? FOLD_ID : undefined}
        index={index}
        isFar={isFar}
        mayShowStepper={position < FIRST_LATE_STEPPER || reached.has(index)}
        offer={proposal}
        images={images}
        words={words}
        updated={controls?.changes?.marked.includes(id) ?? false}
        overLimit={controls?.overLimit === id}
        controls={controls?.lines}
        {...(isFar && earlier?.line === priced.line ? earlier : priced)}
      />
    );
  }

  function unnamed(position: number) {
    if (position > 0) return words.otherServices;
    return sections.length > 1 || lines.every(({ line }) => line.required)
      ? words.services
      : words.chooseServices;
  }

  return (
    <div class="lines">
      {sections.map((section, position) => {
        const sole = soleGroupOf(section);
        const heading = section.name ?? sole?.group ?? unnamed(position);
        return (
          <section key={section.name}>
            <div class="section-head">
              <h2 key={heading}>{isolate(heading)}</h2>
              {sole && <p class="muted">{hintOf(sole, words)}</p>}
              {!sole && sections.length > 1 && !isZero(section.subtotal) && (
                <p class="muted amount" {...UNTRANSLATED}>
                  <LiveText text={formatShortMoney(section.subtotal, proposal.currency)} />
                </p>
              )}
            </div>
            {section.blocks.flatMap((block) =>
              block.group === null ? (
                block.lines.map(row)
              ) : (
                <Group
                  key={`group ${block.group}`}
                  name={block.group}
                  block={block}
                  isWholeSection={block === sole}
                  words={words}
                  controls={controls}
                >
                  {block.lines.map(row)}
                </Group>
              ),
            )}
          </section>
        );
      })}
      {lines.length === 0 && <p class="muted">{words.noServices}</p>}
      {!controls && (
        <noscript>
          <p class="callout">{words.needsScript}</p>
        </noscript>
      )}
    </div>
  );
}
