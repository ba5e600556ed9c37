import { readPageData } from '../page-data';
import { fetchPage } from './request';

export function cameFromHistory(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'back_forward';
}

/** Back shows a page without asking the server, though the proposal may since be cancelled, signed or edited. */
export function checkOnReturn(revision: number, onGone: () => void) {
  async function check(keptItsForm: boolean) {
    const { status, page } = await fetchPage();
    if (status === 410) onGone();
    if (status !== 200) return;
    const data = readPageData(page);
    // A signed page has no data. An edit alone is not worth a filled form: signing will tell of it.
    if (!data || (!keptItsForm && data.proposal.revision !== revision)) location.reload();
  }
  if (cameFromHistory()) void check(false);
  addEventListener('pageshow', ({ persisted }) => persisted && void check(true));
}
