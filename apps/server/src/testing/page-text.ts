/** Each amount that a page shows before its script runs, once. */
export function amountsOn(html) {
  const text = html.replace(/<(script|style)\b.*?<\/\1>/gs, '').replace(/<[^>]*>/g, ' ');
  return [...new Set(text.match(/(?<=(\$|[A-Z]{3})\s?)\d[\d,]*(\.\d\d)?(?![\d.]*%)/g))];
}
