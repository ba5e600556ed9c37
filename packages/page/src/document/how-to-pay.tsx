import { clabesIn, formatClabe, joinParts, type PaymentRow } from '@sales-proposal/core';
import { Icon } from '../view/icon';
import { Prose } from '../view/prose';
import type { DocumentWords } from '../words';

interface Props {
  details: string;
  /** The first payment, or the total where there is no schedule. */
  due: Partial<PaymentRow>;
  reference: string | null;
  /** An amendment's payments cover the whole job, of which part may be paid. */
  isAmendment: boolean;
  words: DocumentWords;
}

/** A CLABE with a wrong check digit stays in the text, and is not offered for copying. */
export function HowToPay({ details, due, reference, isAmendment, words }: Props) {
  const clabes = clabesIn(details).filter(({ isValid }) => isValid);
  return (
    <section class="how-to-pay">
      <h2>{words.howToPay}</h2>
      <p class="total">
        <span class="muted">{joinParts([due.label ?? words.amountDue, due.when])} </span>
        <strong>{due.value}</strong>
      </p>
      {isAmendment && <p class="callout">{words.lessPaid}</p>}
      <Prose text={details} />
      {reference && (
        <p>
          <span class="muted">{words.reference} </span>
          <strong>{reference}</strong>
        </p>
      )}
      {clabes.map(({ digits }) => (
        <div class="clabe">
          <span class="muted">CLABE </span>
          <strong id={`clabe${digits}`}>{formatClabe(digits)}</strong>
          <button
            type="button"
            class="button quiet"
            aria-describedby={`clabe${digits}`}
            data-copy={digits}
            data-copied={words.copied}
          >
            <Icon path="M9 9h11v11H9zM5 15H4V4h11v1" />
            <span aria-live="polite">{words.copy}</span>
          </button>
        </div>
      ))}
    </section>
  );
}
