import { linkOwnCopy } from './own-copy';
import './record-buttons';

linkOwnCopy(document);
