import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { App } from '@/app/App';
import { queryClient } from '@/lib/query-client';
import { signOut, useSession } from '@/stores/session';
import { httpAs, PASSWORD, sign } from './elsewhere';

export const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export async function launchAndSignUp() {
  render(<App />);
  await tap('Sign up');
  await type('E-mail', `${randomUUID()}@example.com`);
  await type('Password', PASSWORD);
  await tap('Sign up');
  await type('Business name', 'Estudio Cinco');
}

export async function reachProjectStep() {
  await launchAndSignUp();
  await tap('16%', 'radio');
  await tap('Save and add services');
  await tap('Add service');
  await type('Name', 'Photo session');
  await type('Price', '2.500');
  await tap('Save');
  await sees('1 service');
  fireEvent.press(screen.getByText('Dashboard'));
  await tap('New proposal');
  await type('Client name', 'Hacienda Norte');
  await tap('Describe the project');
  await type('Title', 'Garden wedding');
}

export async function reachReview() {
  await tap('Choose services');
  await tap(/Photo session/, 'checkbox');
  await tap(/^Review/);
}

/** Signs the provider's one proposal as its client would, and gives that proposal. */
export async function signAsClient() {
  const { token } = JSON.parse(await getItemAsync('session'));
  const [proposal] = (await httpAs(token).get('/proposals')).data.items;
  await sign(proposal);
  return proposal;
}

afterEach(async () => {
  if (useSession.getState().email) await act(signOut);
  queryClient.clear();
});
