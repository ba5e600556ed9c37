// "[7/1/27, 10:32] Name: " or "7/1/27, 10:32 - Name: ", which WhatsApp puts before copied messages.
const SENDER =
  /^(\[\d[\d/.:, apm-]{6,28}\]|\d{1,2}\/\d{1,2}\/\d{2,4},? \d{1,2}:\d\d[ .apm]{0,7} -) [^:]{1,40}: /i;
const DIRECTION_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060]/g;
const STRUCK_OUT_PRICE = /~~?\p{Sc}? ?\d[\d.,]*~~?/gu;
const EMPHASIS = /\*+|(?<![\p{L}\d_])_(?!_)|(?<!_)_(?![\p{L}\d_])/gu;
const PICTURES =
  /\d\ufe0f?\u20e3|(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\ufe0f|\u200d/gu;
const LEADERS = /\.{2,}|\.- |…+|_{2,}|-{2,}>?|[-=]>|[→➔➜]|\t/g;
const BULLET = /^[\s\p{So}•·‣⁃\uf020-\uf0ff>+#–—-]+/u;
const LIST_NUMBER = /^(\(?\d{1,4}(\.-|[.)](?!\d)| ?[-–] (?=\p{L}.*\d))|[a-z]\)) ?/u;

/** A chat line without its sender, bullet, number, emphasis and emoji. A row of dots becomes a dash. */
export function plainLine(text: string): string {
  return text
    .replace(/^"([^"]*)"$/, '$1')
    .replace(DIRECTION_MARKS, '')
    .replace(/[^\S\t]+/g, ' ')
    .replace(SENDER, '')
    .replace(STRUCK_OUT_PRICE, '')
    .replace(EMPHASIS, '')
    .replaceAll('💲', '$$')
    .replace(PICTURES, ' ')
    .replace(BULLET, '')
    .replace(LIST_NUMBER, '')
    .trim()
    .replace(LEADERS, ' - ')
    .replace(/ +/g, ' ')
    .trim();
}
