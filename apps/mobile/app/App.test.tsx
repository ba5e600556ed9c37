import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { BackHandler, Platform, Share } from 'react-native';
import {
  launchAndSignUp,
  reachProjectStep,
  reachReview,
  sees,
  signAsClient,
  tap,
} from '@/testing/jest/driver';

async function pickEventDate(date) {
  await tap(/^Event or start date/);
  if (Platform.OS === 'android')
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, date));
  await tap('Done');
}

it('goes from sign-up to a signed proposal against the real server', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await reachProjectStep();
  await pickEventDate(new Date(2031, 2, 20, 19, 30));
  await reachReview();
  await waitFor(() => expect(screen.UNSAFE_getByType('WebView').props.source.html).toContain('$2,900.00'));
  await tap(/^Finish/);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await tap('Share link');
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  const proposal = await signAsClient();
  expect(proposal).toMatchObject({
    total: '2900.00',
    eventDate: '2031-03-20',
    timeZone: 'America/Ciudad_Juarez',
  });
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(proposal.url) });

  await tap('Back');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content).toMatchObject({
    title: 'Hacienda Norte authorised your proposal',
    body: 'Garden wedding · $2,900.00',
  });
  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }),
  );
  expect(await screen.findByLabelText('Signature of Hacienda Norte')).toBeOnTheScreen();
});

it("steps back through the wizard by the platform's back button, keeping what was typed", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await reachProjectStep();
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await tap('Back');
  expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Hacienda Norte');
  await sees('Saved');
});

it('explains denied photos and denied notifications, and links to Settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await launchAndSignUp();
  await tap('Add logo');
  await sees(/allow access to your photos/);
  await tap('Open Settings');
  await tap('Save and add services');
  await tap(/Dashboard/, Platform.OS === 'ios' ? 'button' : 'tab');
  await sees(/^Notifications are off/);
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(2);
});
