import type { Receipt } from '@sales-proposal/core';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { EXPIRED_ID, type PageData, RECORD_ID } from '../page-data';
import { Cover } from '../view/cover';
import { Thanks } from '../view/thanks';
import { linkOwnCopy } from './own-copy';
import { fetchPage, pagePath } from './request';

/** Starts the reader, sighted or not, at the top of what replaced the form. */
function useOpeningHeading() {
  const heading = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus({ preventScroll: true });
  }, []);
  return heading;
}

/** The record is the server's, never this page's choices: someone else with the link may have signed first. */
function useSignedRecord() {
  const [record, setRecord] = useState<HTMLElement | null>(null);
  useEffect(() => {
    if (record) return;
    const load = () =>
      void fetchPage().then(({ page }) => {
        const found = page.getElementById(RECORD_ID);
        linkOwnCopy(page);
        if (found) setRecord((shown) => shown ?? found);
      });
    load();
    addEventListener('online', load);
    return () => removeEventListener('online', load);
  }, [record]);
  return record;
}

interface SignedProps extends PageData {
  receipt: Receipt;
  /** False when the receipt is for another signing than the one just sent. */
  isKept: boolean;
}

export function Signed({ receipt, isKept, proposal, brand, words }: SignedProps) {
  const signedAt = new Date(receipt.signedAt).toLocaleString(proposal.locale, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: proposal.timeZone,
  });
  const heading = useOpeningHeading();
  const record = useSignedRecord();
  return (
    <>
      <Thanks
        brand={brand}
        offer={proposal}
        signerName={receipt.signerName}
        total={receipt.totalAtSigning}
        words={words}
        signedEarlierAt={isKept ? undefined : signedAt}
        headingRef={heading}
      />
      <main>
        {record ? (
          <div ref={(holder) => holder?.append(record)} />
        ) : (
          <p class="column layout">
            <a class="button quiet" href={pagePath()}>
              {isKept ? words.openRecord : words.openAgreement}
            </a>
          </p>
        )}
      </main>
    </>
  );
}

export function Unavailable({ brand, words }: PageData) {
  const heading = useOpeningHeading();
  // A link that only expired has a page of its own, with a way forward.
  useEffect(
    () => void fetchPage().then(({ page }) => page.getElementById(EXPIRED_ID) && location.reload()),
    [],
  );
  return (
    <Cover brand={brand}>
      <h1 ref={heading} class="long" tabIndex={-1}>
        {words.unavailable}
      </h1>
    </Cover>
  );
}
