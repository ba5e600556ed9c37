import { hydrate } from 'preact';
import { asServed, readPageData, ROOT_ID } from '../page-data';
import { cameFromHistory } from './history';
import { LivePage } from './live-page';
import './record-buttons';
import { isOn, readEarlyInput } from './read-page';
import { offerReplySheet } from './reply';
import { startVisit } from './tracking/visit';

/** The first tap of two may open or close a dialog. The second would then press whatever has taken its place. */
function ignoreStrayTaps() {
  let wasInDialog = false;
  function check(event: MouseEvent) {
    const isInDialog = isOn(event, 'dialog');
    if (event.detail > 1 && isInDialog !== wasInDialog) {
      event.preventDefault();
      event.stopPropagation();
    } else wasInDialog = isInDialog;
  }
  addEventListener('click', check, { capture: true });
}

const root = document.getElementById(ROOT_ID);
const data = readPageData(document);
if (root && data) {
  const visit = data.isPreview ? null : startVisit();
  if (visit) {
    offerReplySheet(visit);
    // The PDF shows the choices that the server has, so the last ones must not wait.
    addEventListener('pointerdown', (event) => isOn(event, '[data-pdf]') && void visit.flush());
  } else {
    // In the app's frame, a link would take the place of the preview.
    addEventListener('click', (event) => isOn(event, 'a') && event.preventDefault());
  }
  ignoreStrayTaps();
  const served = asServed(data.proposal);
  // After Back, what the controls hold is the browser's doing, not the client's.
  const early = cameFromHistory() ? null : readEarlyInput(served.breakdown.lines);
  hydrate(<LivePage data={data} served={served} visit={visit} early={early} />, root);
}
