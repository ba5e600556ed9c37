// A closed tab runs nothing.
import type * as Native from './background';

export const defineBackgroundRun: typeof Native.defineBackgroundRun = () => {};

export const startBackgroundRuns: typeof Native.startBackgroundRuns = () => Promise.resolve();

export const stopBackgroundRuns: typeof Native.stopBackgroundRuns = () => Promise.resolve();
