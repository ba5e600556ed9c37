import { EXPIRED_ID } from '../page-data';
import { runReplyForm } from './reply';
import { startVisit } from './tracking/visit';

const root = document.getElementById(EXPIRED_ID);
if (root) runReplyForm(root, startVisit());
