/** Counts as the limits do: an emoji is one character. */
export const characterCount = (text: string) => [...text].length;

export const truncate = (text: string, limit: number) => [...text].slice(0, limit).join('');
