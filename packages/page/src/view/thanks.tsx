import { type Amount, fill, joinParts, type PublicOffer } from '@sales-proposal/core';
import type { Ref } from 'preact';
import type { PageData } from '../page-data';
import { addressedTo, Cover } from './cover';
import { Total } from './total';

interface Props extends Pick<PageData, 'brand' | 'words'> {
  offer: PublicOffer;
  signerName: string;
  total: Amount;
  /** When the signature on record is not the one that this visitor sent: the time it was made. */
  signedEarlierAt?: string;
  headingRef?: Ref<HTMLHeadingElement>;
}

export function Thanks({ brand, offer, signerName, total, words, signedEarlierAt: time, headingRef }: Props) {
  const names = { name: signerName, business: brand.businessName };
  return (
    <Cover brand={brand}>
      <p class="eyebrow">{joinParts([offer.title, addressedTo(offer, words)])}</p>
      <h1 ref={headingRef} class="long" tabIndex={-1}>
        {time ? words.alreadySigned : fill(words.thanks, names)}
      </h1>
      <p>{time ? fill(words.signatureDiscarded, { ...names, time }) : fill(words.received, names)}</p>
      <Total total={total} currency={offer.currency} words={words} />
    </Cover>
  );
}
