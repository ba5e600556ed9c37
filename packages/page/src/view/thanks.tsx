import type { Amount } from '@sales-proposal/core';
import type { ComponentChildren, Ref } from 'preact';
import type { Words } from '../words';
import { fill } from '../words/fill';
import { Total } from './total';

interface Props {
  signerName: string;
  businessName: string;
  total: Amount;
  currency: string;
  words: Words;
  /** When the signature on record is not the one that this visitor sent: the time it was made. */
  signedEarlierAt?: string;
  headingRef?: Ref<HTMLHeadingElement>;
  /** The signed record. */
  children: ComponentChildren;
}

export function Thanks({
  signerName,
  businessName,
  total,
  currency,
  words,
  signedEarlierAt: time,
  headingRef,
  children,
}: Props) {
  const names = { name: signerName, business: businessName };
  return (
    <div class="column layout">
      <section class="thanks side">
        {!time && <span class="seal" />}
        <h2 ref={headingRef} tabIndex={-1}>
          {time ? words.alreadySigned : fill(words.thanks, names)}
        </h2>
        <p class="muted">
          {time ? fill(words.signatureDiscarded, { ...names, time }) : fill(words.received, names)}
        </p>
        <Total total={total} currency={currency} words={words} />
      </section>
      {children}
    </div>
  );
}
