import { render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { App } from '@/app/App';
import { useAccount } from '@/stores/account';
import { useSync } from '@/stores/sync';
import { sees, tap, type } from '@/testing/jest/driver';
import { accountOnAnotherPhone } from '@/testing/jest/elsewhere';

it('a second phone offers to notify, and a refused change leaves the offline notice in sight', async () => {
  const { credentials, shared } = await accountOnAnotherPhone();
  await shared();
  render(<App />);
  await tap('Sign in');
  await type('E-mail', credentials.email);
  await type('Password', credentials.password);
  await tap('Sign in');
  await sees(/^This device cannot notify you/);
  await tap('Allow');
  await waitFor(() => expect(screen.queryByText(/^This device cannot notify you/)).toBeNull());
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await waitFor(() => {
    useAccount.setState({ refused: 1 });
    useSync.setState({ trouble: 'offline' });
    expect(screen.getByText('1 change was not accepted')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });
});
