import names from '../reference/time-zones.json' with { type: 'json' };

export const TIME_ZONES: readonly string[] = names;
