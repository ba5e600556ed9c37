// How often each thing happens, by weight. Few records and many edits make the two phones meet on the same one.
export const STEPS = 40;

export const PROVIDER_ODDS = {
  newDraft: 3,
  edit: 8,
  type: 12,
  resume: 2,
  duplicate: 1,
  renew: 1,
  revise: 3,
  amend: 2,
  followAnother: 2,
  deleteDraft: 3,
  discardEdit: 1,
  editBrand: 3,
  addService: 2,
  editService: 5,
  deleteService: 1,
  reprice: 1,
  settleRefused: 3,
  chooseVersion: 2,
};
export const OUTSIDE_ODDS = {
  clientLoads: 1,
  clientChooses: 2,
  clientReplies: 1,
  clientSigns: 3,
  timePasses: 2,
  backUp: 2,
  restore: 1,
  olderFolder: 1,
  emptyFolder: 1,
  proxyBlocks: 1,
};
export const STEP_ODDS = {
  ...PROVIDER_ODDS,
  ...OUTSIDE_ODDS,
  sync: 28,
  keepTrying: 3,
  share: 6,
  extend: 2,
  publish: 4,
  cancel: 1,
  restart: 2,
  setClock: 2,
};

export const NETWORK_ODDS = {
  online: 70,
  offline: 6,
  replyLost: 9,
  replyReplaced: 5,
  unavailable: 2,
  rateLimited: 2,
  sessionEnded: 1,
  portalPage: 1,
  portalBlank: 1,
  portalJson: 1,
  portalForbids: 1,
  proxyFails: 1,
  proxyLimits: 1,
  proxyAsksPassword: 1,
};

/** One a phone. Where most writes lose their reply, the feed runs ahead of entries that still wait. */
export const LOST_WRITE_REPLY_CHANCES = [0, 0, 0.8];

/** While a request is in flight. */
export const MEANWHILE_ODDS = { nothing: 40, providerActs: 6, outsideActs: 2, providerShares: 2, appDies: 1 };

/** That the app dies a few statements into a step. */
export const DEATH_CHANCE = 0.05;

const DAY_MS = 86_400_000;
export const CLOCK_ERRORS_MS = [0, 0, 90_000, -DAY_MS, 3 * DAY_MS, -400 * DAY_MS, 400 * DAY_MS];
