// NetInfo does not listen for these events in browsers that also report the connection's type.
const EVENTS = ['online', 'offline'];

export function onConnectivityChange(listener: () => void) {
  for (const event of EVENTS) addEventListener(event, listener);
  return () => EVENTS.forEach((event) => removeEventListener(event, listener));
}
