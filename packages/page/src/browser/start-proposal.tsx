import { hydrate } from 'preact';
import { ROOT_ID } from '../page-data';
import { cameFromHistory } from './history';
import { LivePage } from './live-page';
import './print-button';
import { readEarlyInput, readPageData } from './read-page';
import { startVisit } from './tracking/visit';

const root = document.getElementById(ROOT_ID);
if (root) {
  const data = readPageData();
  const visit = data.isPreview ? null : startVisit();
  // After Back, what the controls hold is the browser's doing, not the client's.
  const early = cameFromHistory() ? null : readEarlyInput(data.proposal.lines);
  hydrate(<LivePage data={data} visit={visit} early={early} />, root);
}
