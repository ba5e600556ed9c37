type TextBlock = { paragraph: string } | { items: string[] };

/** A dash before a digit is a minus sign. */
const BULLET = /^\s*(?:[•●▪◦·✓✔]\s*|[-–—*]\s+|[-–](?=\p{L}))(?=\S)/u;

/** Lines that start with a dash or a bullet make a list. The other lines keep their breaks. */
export function blocksIn(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const line of text.split(/\r\n?|\n/)) {
    const last = blocks[blocks.length - 1];
    const item = line.replace(BULLET, '');
    if (item !== line) {
      if (last && 'items' in last) last.items.push(item);
      else blocks.push({ items: [item] });
    } else if (last && 'paragraph' in last) last.paragraph += `\n${line}`;
    else if (line.trim()) blocks.push({ paragraph: line });
  }
  return blocks.map((block) => ('items' in block ? block : { paragraph: block.paragraph.trimEnd() }));
}

const STARTS_AS_ADDRESS = /^(https?:\/\/|www\.)[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#].*)?$/iu;
/** With neither "http" nor "www", only a well-known ending tells an address from a missing space. */
const ENDS_AS_ADDRESS = /^([a-z\d-]+\.)+(com|mx|net|org|io|app)([/?#].*)?$/;

/** A bracket that the address itself opened is part of it. */
function withoutPunctuation(word: string) {
  let end = word.length;
  while (end > 0 && ".,;:!?'’)]".includes(word.charAt(end - 1))) end--;
  const isOpen = word.lastIndexOf('(') > word.lastIndexOf(')', end - 1);
  return word.slice(0, isOpen && word[end] === ')' ? end + 1 : end);
}

type TextPart = string | { text: string; href: string };

/** Splits a text around its web addresses. Only http and https ever become links. */
export function partsOf(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  // Most texts have no dot inside a word, and a long page has many texts.
  if (!/\S\.\S/.test(text)) return [text];
  for (const { 0: word, index } of text.matchAll(/[\p{L}\d][^\s<>"“”«»]*/gu)) {
    const address = withoutPunctuation(word);
    if (text[index - 1] === '@' || !(STARTS_AS_ADDRESS.test(address) || ENDS_AS_ADDRESS.test(address)))
      continue;
    const href = /^https?:/i.test(address) ? address : `https://${address}`;
    parts.push(text.slice(done, index), { text: address, href });
    done = index + address.length;
  }
  return [...parts, text.slice(done)].filter(Boolean);
}
