// What happens away from the phone under test: on another phone, or in a client's browser.
import { randomUUID } from 'node:crypto';
import { create } from 'axios';

export const PASSWORD = 'a long enough password';

export const httpAs = (token?) =>
  create({ baseURL: process.env.API_URL, headers: token ? { authorization: `Bearer ${token}` } : {} });

export async function accountOnAnotherPhone() {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const { token, providerId } = (await httpAs().post('/auth/signup', credentials)).data;
  const http = httpAs(token);
  await http.put('/provider', { businessName: 'Banquetes del Sol', locale: 'en-US' });

  async function shared(clientName = 'Hacienda Norte') {
    const lines = [
      { nameSnapshot: 'Menu', unitPrice: '1000', quantity: 1, required: true, preselected: true },
    ];
    const draft = await http.post('/proposals', { clientName, title: 'Garden wedding', lines });
    return (await http.post(`/proposals/${draft.data.id}/share`, {})).data;
  }
  return { credentials, providerId, http, shared };
}

export const open = ({ url }) =>
  httpAs().post(
    `${url}/events`,
    { sessionId: 'visit', events: [{ type: 'opened' }] },
    {
      headers: {
        'user-agent':
          'Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X) AppleWebKit/605.1.15 Safari/604.1',
      },
    },
  );

export const sign = (proposal) =>
  httpAs().post(`${proposal.url}/authorise`, {
    ...proposal,
    sessionId: 'visit',
    signerName: 'Hacienda Norte',
    signerEmail: 'firma@example.com',
    strokes: [
      [
        [1, 1],
        [90, 90],
      ],
    ],
    expectedTotal: proposal.total,
  });
