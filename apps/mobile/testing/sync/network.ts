import { once } from 'node:events';
import { createServer, request } from 'node:http';

const answering = (status, type, body) => async () => ({ status, headers: { 'content-type': type }, body });
const failing = (status, code) =>
  answering(status, 'application/json', JSON.stringify({ code, message: code }));
const badGateway = answering(502, 'text/html', '<h1>Bad Gateway</h1>');

/** What can become of a request. Each is given a function that delivers it, and gives the reply or none. */
export const WAYS = {
  online: (deliver) => deliver(),
  offline: async () => null,
  replyLost: (deliver) => deliver().then(() => null),
  replyReplaced: (deliver) => deliver().then(badGateway),
  unavailable: failing(503, 'unavailable'),
  rateLimited: failing(429, 'rate_limited'),
  sessionEnded: (deliver) => deliver({ authorization: 'Bearer ended' }),
  portalPage: answering(200, 'text/html', '<h1>Hotel Wi-Fi</h1>'),
  portalBlank: answering(200, 'text/html', ''),
  portalJson: answering(200, 'application/json', '{"captive":true}'),
  proxyFails: answering(500, 'text/html', '<h1>Internal Server Error</h1>'),
  proxyLimits: answering(413, 'text/html', '<h1>Request Entity Too Large</h1>'),
  proxyAsksPassword: answering(401, 'text/html', '<h1>Authorization Required</h1>'),
  portalForbids: answering(403, 'text/html', '<h1>Accept the terms first</h1>'),
};

const bodyOf = async (stream) => Buffer.concat(await stream.toArray());
const jsonOf = ({ headers }, body) =>
  body.length > 0 && headers['content-type']?.includes('json') ? JSON.parse(body) : undefined;

/** All that lies between one phone and the server: a loopback proxy that treats each request in the current `way`. */
export async function startNetwork(serverUrl, onDelivery = (_exchange) => {}) {
  const proxy = createServer(async (incoming, outgoing) => {
    const { method, url: path } = incoming;
    const sent = await bodyOf(incoming);

    async function deliver(changedHeaders = {}, to = network.serverUrl) {
      const headers = { ...incoming.headers, 'accept-encoding': 'identity', ...changedHeaders };
      const [reply] = await once(request(to + path, { method, headers }).end(sent), 'response');
      const [status, body] = [reply.statusCode, await bodyOf(reply)];
      const key = headers['idempotency-key'];
      const exchange = {
        method,
        path,
        key,
        status,
        sent: jsonOf(incoming, sent),
        reply: jsonOf(reply, body),
      };
      network.delivered.push(exchange);
      onDelivery(exchange);
      return { status, headers: reply.headers, body };
    }

    const reply = await network
      .way(deliver, { method, path, sent })
      .catch((error) => void errors.push(error));
    if (reply) outgoing.writeHead(reply.status, reply.headers).end(reply.body);
    else outgoing.destroy();
  });
  // An idle connection that closed just as it was reused would be a fault that no test asked for.
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const errors = [];
  const network = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    serverUrl,
    way: WAYS.online,
    /** Each request that reached the server, with its answer. */
    delivered: [],
    /** Throws what a `way` threw, which the phone saw only as a dropped connection. */
    stop() {
      proxy.close().closeAllConnections();
      if (errors.length > 0) throw errors[0];
    },
  };
  return network;
}
