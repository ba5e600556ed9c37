/** Something that the person running the server can fix. Its message is one line that says how. */
export class OperatorError extends Error {}
