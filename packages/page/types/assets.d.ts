// The minified texts that build.ts writes to dist/assets.js.
export const proposalScript: string;
export const recordScript: string;
export const pageStyles: string;
export const noticeStyles: string;
