import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long enough password';
export const STROKES = [
  [
    [100, 200],
    [300, 120],
    [520, 260],
  ],
];

export const line = (nameSnapshot, unitPrice, fields = {}) => ({
  nameSnapshot,
  unitPrice,
  quantity: 1,
  required: false,
  preselected: true,
  ...fields,
});

/** Calls the API over HTTP. `send` gives the status and body; the verbs give the body and throw on a refusal. */
export function apiClient(url, token?) {
  async function send(method, path, body?, headers = {}) {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: isFile ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }
  const verb = (method) => async (path, body?, headers?) => {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return { send, get: verb('GET'), post: verb('POST'), put: verb('PUT'), delete: verb('DELETE') };
}

/** A new account with a brand, in English unless `brand` says otherwise. */
export async function signUpProvider(url, brand = {}) {
  const email = `${randomUUID()}@example.com`;
  const session = await apiClient(url).post('/auth/signup', { email, password: PASSWORD });
  const api = apiClient(url, session.token);
  await api.put('/provider', {
    businessName: 'Banquetes del Sol',
    primaryColor: '#7A2E3B',
    taxRate: '0.16',
    locale: 'en-US',
    ...brand,
  });

  const draft = (fields = {}) =>
    api.post('/proposals', {
      clientName: 'Hacienda Norte',
      title: 'Garden wedding',
      lines: [line('Menu', '1000'), line('Bar', '500')],
      ...fields,
    });
  const shared = async (fields = {}) => api.post(`/proposals/${(await draft(fields)).id}/share`);
  return {
    ...api,
    ...session,
    email,
    draft,
    shared,
    reload: (proposal) => api.get(`/proposals/${proposal.id}`),
  };
}

/** A client who has the link of `proposal` and saw it as it was then. */
export function visitorOf(url, proposal, sessionId = randomUUID()) {
  const { send } = apiClient(url);
  const path = `/p/${proposal.publicToken}`;
  const report = (events, headers?) => send('POST', `${path}/events`, { sessionId, events }, headers);
  return {
    page: (headers?) => send('GET', path, undefined, headers),
    report,
    open: (headers?) => report([{ type: 'opened' }], headers),
    reply: (kind, message?, fields = {}) =>
      send('POST', `${path}/replies`, { sessionId, kind, message, ...fields }),
    sign: (fields = {}) =>
      send('POST', `${path}/authorise`, {
        sessionId,
        signerName: 'Hacienda Norte',
        signerEmail: 'firma@example.com',
        strokes: STROKES,
        lines: proposal.lines
          .filter((each) => each.clientSelected)
          .map(({ id, clientQuantity }) => ({ id, quantity: clientQuantity })),
        expectedTotal: proposal.total,
        revision: proposal.revision,
        ...fields,
      }),
  };
}
