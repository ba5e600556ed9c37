import {
  fill,
  formatShortMoney,
  groupOf,
  joinParts,
  LIMITS,
  lineArithmetic,
  lineRule,
  type PricedLine,
  type PublicOffer,
  quantityRange,
} from '@sales-proposal/core';
import { Component } from 'preact';
import type { PageData } from '../page-data';
import type { Words } from '../words';
import type { LineControls } from './controls';
import { LiveText, UNTRANSLATED } from './live-text';
import { Photo, photosIn } from './photo';
import { Prose, Updated } from './prose';
import { Stepper } from './stepper';
import { Tick } from './tick';

interface Props extends PricedLine, Pick<PageData, 'images' | 'words'> {
  /** Among the offer's lines. */
  index: number;
  id: string | undefined;
  isFar: boolean;
  mayShowStepper: boolean;
  offer: PublicOffer;
  updated: boolean;
  overLimit: boolean;
  controls: LineControls | undefined;
}

/** A row shows a description up to this size, and folds a longer one. */
const SHORT = { characters: 200, lines: 6 };

/** A row, or in a group a card. A tap redraws only those that it changed, however many there are. */
export class LineRow extends Component<Props> {
  override shouldComponentUpdate(next: Props) {
    return (Object.keys(next) as (keyof Props)[]).some((name) => next[name] !== this.props[name]);
  }

  override render = drawRow;
}

function Description({
  text,
  name,
  words,
  onExpand,
}: {
  text: string;
  name: string;
  words: Words;
  onExpand: () => void;
}) {
  const prose = <Prose text={text} ticked />;
  if (text.length <= SHORT.characters && text.split('\n').length <= SHORT.lines) return prose;
  return (
    <details onToggle={({ currentTarget }) => currentTarget.open && onExpand()}>
      <summary aria-label={`${words.details}: ${name}`}>{words.details}</summary>
      {prose}
    </details>
  );
}

function drawRow(props: Props) {
  const { line, selected, quantity, index, offer, words, controls } = props;
  const { id: lineId, nameSnapshot: name, descriptionSnapshot: description } = line;
  const group = groupOf(line);
  const range = quantityRange(line);
  const adjustable = range.min < range.max;
  const amount = formatShortMoney(props.amount, offer.currency);
  const arithmetic = lineArithmetic(props, offer);
  const rules = joinParts([
    line.required && words.required,
    lineRule(line, offer, offer.locale),
    adjustable && range.min > 1 && fill(words.minimum, { n: range.min }),
    adjustable && range.max < LIMITS.quantity && fill(words.maximum, { n: range.max }),
  ]);
  const photos = photosIn(line.photoIds, props.images);
  const choose = (selected: boolean, quantity?: number) =>
    controls?.onChoose({ lineId, selected, quantity: line.perHeads ? undefined : quantity }) ?? false;
  const classes = ['line', props.isFar && 'far', selected && 'chosen', adjustable && 'adjustable'];
  const onExpand = () => controls?.onExpand(lineId);

  return (
    <div id={props.id} class={classes.filter(Boolean).join(' ')} data-line={index}>
      {photos[0] && (
        <Photo
          photo={photos[0]}
          label={fill(words.photosOf, { name })}
          sizes={group === null ? '130px' : '(min-width: 40rem) 320px, 130px'}
          more={photos.length - 1}
          onOpen={() => {
            onExpand();
            controls?.onView({ name, photos, start: 0 });
          }}
        />
      )}
      <div class="line-text">
        {line.recommended && <p class="recommended">{words.recommended}</p>}
        <label class="line-head">
          <span key={name} class="line-name">
            {name}
          </span>
          <Tick
            group={group}
            selected={selected}
            isLocked={line.required}
            isLive={Boolean(controls)}
            describedBy={`price${index}`}
            onToggle={(ticked) => choose(ticked, quantity)}
          />
        </label>
        {description && group === null && (
          <Description text={description} name={name} words={words} onExpand={onExpand} />
        )}
        {rules && (
          <p key={rules} class="muted">
            {rules}
          </p>
        )}
        <div class="line-price">
          <p id={`price${index}`}>
            <strong key={amount + selected} {...UNTRANSLATED}>
              {selected || group !== null ? amount : `+ ${amount}`}
            </strong>
            {arithmetic && (
              <span class="muted">
                <LiveText text={` ${arithmetic}`} />
              </span>
            )}
            <Updated when={props.updated} words={words} />
          </p>
          {selected && adjustable && props.mayShowStepper && (
            <Stepper
              id={`quantity${index}`}
              name={name}
              label={fill(words.quantityOf, { name })}
              quantity={quantity}
              range={range}
              words={words}
              onChange={(next) => choose(true, next)}
            />
          )}
        </div>
        {/* Cards are there to be compared, so theirs is never folded. */}
        {description && group !== null && <Prose text={description} ticked />}
        {props.overLimit && (
          <p class="problem" role="alert">
            {words.totalTooLarge}
          </p>
        )}
      </div>
    </div>
  );
}
