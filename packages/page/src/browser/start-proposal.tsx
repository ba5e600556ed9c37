import { hydrate } from 'preact';
import { ROOT_ID } from '../page-data';
import { LivePage } from './live-page';
import './print-button';
import { readEarlyChoices, readPageData } from './read-page';
import { startVisit } from './tracking/visit';

const root = document.getElementById(ROOT_ID);
if (root) {
  const data = readPageData();
  const visit = data.isPreview ? null : startVisit(data.proposal.revision);
  const earlyChoices = [...(visit?.missedChoices ?? []), ...readEarlyChoices(data.proposal.lines)];
  hydrate(<LivePage data={data} visit={visit} earlyChoices={earlyChoices} />, root);
}
