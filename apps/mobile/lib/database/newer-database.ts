/** A later release wrote the database. This one would misread it, so it leaves it as it is. */
export class NewerDatabaseError extends Error {}
