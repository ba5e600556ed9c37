import { useState } from 'react';
import { WhenDrawn } from '@/components/ui/WhenDrawn';

/** What is in sight is drawn first, and the rest follows a page at a time. */
const FIRST_SCREENFUL = 9;
const PAGE = 30;

/** How many rows to read. It starts over when `resultsFor` changes. */
export function usePaging(resultsFor = '') {
  const [paged, setPaged] = useState({ resultsFor, limit: FIRST_SCREENFUL });
  if (paged.resultsFor !== resultsFor) setPaged({ resultsFor, limit: FIRST_SCREENFUL });
  const { limit } = paged;
  return {
    limit,
    /** Goes in each row. In the last one it asks for the next page. */
    moreAfter: (index: number, query: { isPlaceholderData: boolean }) =>
      index + 1 === limit &&
      !query.isPlaceholderData && <WhenDrawn onDrawn={() => setPaged({ resultsFor, limit: limit + PAGE })} />,
  };
}
