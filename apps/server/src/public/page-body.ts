import { brotliCompressSync, constants, crc32, deflateRawSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';

/** Three quarters of a page are its script and stylesheet, which are the same for every proposal. */
const SHARED_BLOCK = /(<script>.*?<\/script>|<style>[^<]{1000}.*?<\/style>)/s;

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const FINAL_BLOCK = deflateRawSync('');

interface PageBody {
  pieces: Uint8Array[];
  /** The memory that this page takes beyond what all pages share. */
  ownBytes: number;
}

export const byteLength = (pieces: Uint8Array[]) => pieces.reduce((sum, piece) => sum + piece.length, 0);

/** zlib's result is a view of a larger buffer, all of which a cache would keep alive. */
const compact = (bytes: Uint8Array) => Buffer.from(new Uint8Array(bytes).buffer);

/** Encodes a page piece by piece. Each shared block is encoded once, and all pages point at those same bytes. */
function inPieces(encode: (text: string) => Uint8Array) {
  const shared = new LRUCache<string, Uint8Array>({ max: 8, memoMethod: (text) => encode(text) });
  return (html: string): PageBody => {
    const isShared = (index: number) => index % 2 === 1;
    const pieces = html
      .split(SHARED_BLOCK)
      .map((text, index) => (isShared(index) ? shared.memo(text) : compact(encode(text))));
    return { pieces, ownBytes: byteLength(pieces.filter((_, index) => !isShared(index))) };
  };
}

// A piece that ends with a flush, and not with a final block, can be followed by any other, as in pigz.
const deflated = inPieces((text) => deflateRawSync(text, { finishFlush: constants.Z_SYNC_FLUSH }));

/** The pieces between the header and trailer of RFC 1952. */
function gzip(html: string): PageBody {
  const { pieces, ownBytes } = deflated(html);
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(html), 0);
  trailer.writeUInt32LE(Buffer.byteLength(html), 4);
  return { pieces: [GZIP_HEADER, ...pieces, FINAL_BLOCK, trailer], ownBytes };
}

function br(html: string): PageBody {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 18 };
  const whole = compact(brotliCompressSync(html, { params }));
  return { pieces: [whole], ownBytes: whole.length };
}

export const ENCODERS = { br, gzip, identity: inPieces((text) => Buffer.from(text)) };
export type Encoding = keyof typeof ENCODERS;
