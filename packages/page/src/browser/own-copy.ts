// The signer's PDF holds the signature. It opens with a key that only the signing browser has.
import { stored } from './stored';

const store = stored<string>('localStorage', '/copy');
/** Stands in where storage is denied. */
let keyInMemory: string | null = null;
const knownKey = () => store.read() ?? keyInMemory;

/** Kept before it is sent, since a signing can succeed though its answer never arrives. */
export function ownCopyKey() {
  // Each number gives 10 digits.
  const digits = Array.from(crypto.getRandomValues(new Uint32Array(5)), (n) => String(n).padStart(10, '0'));
  keyInMemory = knownKey() ?? digits.join('');
  store.write(keyInMemory);
  return keyInMemory;
}

export function linkOwnCopy(page: Document) {
  const key = knownKey();
  const link = page.querySelector('[data-pdf]');
  if (key) link?.setAttribute('href', `${link.getAttribute('href')}?copy=${key}`);
}
