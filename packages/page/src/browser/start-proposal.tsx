import { hydrate } from 'preact';
import { readPageData, ROOT_ID } from '../page-data';
import { cameFromHistory } from './history';
import { LivePage } from './live-page';
import './print-button';
import { readEarlyInput } from './read-page';
import { startVisit } from './tracking/visit';
import { asServed } from './use-choices';

const root = document.getElementById(ROOT_ID);
const data = readPageData(document);
if (root && data) {
  const visit = data.isPreview ? null : startVisit();
  // After Back, what the controls hold is the browser's doing, not the client's.
  const early = cameFromHistory() ? null : readEarlyInput(asServed(data.proposal).breakdown.lines);
  hydrate(<LivePage data={data} visit={visit} early={early} />, root);
}
