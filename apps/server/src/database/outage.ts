const NETWORK = /^(ECONN|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|EPIPE)/;
const SQLITE = /^SQLITE_(BUSY|FULL|IOERR|READONLY)/;
/** Connection lost, read-only after a failover, deadlock, out of resources, shutting down. */
const POSTGRES = /^(08|25006|25P03|40|53|57)/;
/** The driver's own errors have no code. */
const DRIVER =
  /connection (terminated|error|has been discarded)|trying to connect|not queryable|^connect E|accepting connections/i;

export const isOutOfRoom = ({ code }: { code?: string }) => code === 'SQLITE_FULL' || code === '53100';

/** Whether the same request may well work later, with nothing changed. */
export const isDatabaseAway = ({ code = '', message }: { code?: string; message: string }) =>
  [NETWORK, SQLITE, POSTGRES].some((codes) => codes.test(code)) || DRIVER.test(message);
