import { hydrate } from 'preact';
import { readPageData, ROOT_ID } from '../page-data';
import { cameFromHistory } from './history';
import { LivePage } from './live-page';
import './record-buttons';
import { readEarlyInput } from './read-page';
import { startVisit } from './tracking/visit';
import { asServed } from './use-choices';

const root = document.getElementById(ROOT_ID);
const data = readPageData(document);
if (root && data) {
  const visit = data.isPreview ? null : startVisit();
  // In the app's frame, a link would take the place of the preview.
  if (data.isPreview)
    addEventListener('click', (event) => {
      if (event.target instanceof Element && event.target.closest('a')) event.preventDefault();
    });
  // After Back, what the controls hold is the browser's doing, not the client's.
  const early = cameFromHistory() ? null : readEarlyInput(asServed(data.proposal).breakdown.lines);
  hydrate(<LivePage data={data} visit={visit} early={early} />, root);
}
