/** The root margin that leaves out whatever is behind the pinned bar. */
export const ABOVE_THE_BAR = '0px 0px -72px 0px';
