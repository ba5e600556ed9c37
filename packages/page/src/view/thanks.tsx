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
  headingRef?: Ref<HTMLHeadingElement>;
  /** The signed record. */
  children: ComponentChildren;
}

export function Thanks({ signerName, businessName, total, currency, words, headingRef, children }: Props) {
  return (
    <div class="column layout">
      <section class="thanks side">
        <span class="seal" />
        <h2 ref={headingRef} tabIndex={-1}>
          {fill(words.thanks, { name: signerName })}
        </h2>
        <p class="muted">{fill(words.received, { business: businessName })}</p>
        <Total total={total} currency={currency} words={words} />
      </section>
      {children}
    </div>
  );
}
