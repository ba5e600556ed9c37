const LOCAL_HOST =
  /^([^.]+|.+\.(local|localhost|lan|internal)|(0|10|127)(\.\d+){3}|(169\.254|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;
const LOCAL_IPV6 = /^\[(::1?\]|f[cd]|fe80)/;

/** Whether a link works only on this machine or its own network. */
export function isLocalAddress(url: string): boolean {
  const host = /\/\/(\[.*\]|[^/:]+)/.exec(url.toLowerCase())?.[1] ?? '';
  return (host.startsWith('[') ? LOCAL_IPV6 : LOCAL_HOST).test(host);
}
