/**
 * For figures, which a browser's translator should leave alone.
 * Loosely typed, as the JSX type wants `false`, which the server's renderer leaves out.
 */
export const UNTRANSLATED: object = { translate: 'no' };

/**
 * Text that can change while the page is open. A translator swaps text nodes for its own, which would go stale,
 * so each new text gets a new element.
 */
export const LiveText = ({ text }: { text: string }) => <span key={text}>{text}</span>;
