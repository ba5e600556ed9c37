import { Share } from 'react-native';
import { reachProjectStep, reachReview, sees, signAsClient, tap } from '@/testing/jest/driver';

jest.mock('expo-notifications', () => {
  throw new Error('The notifications module is not in this build');
});

it('starts, shares and fills the timeline when the notifications module throws', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await reachProjectStep();
  await reachReview();
  await tap(/^Finish/);
  await tap('Share link');
  await sees('You shared the link');
  await signAsClient();
  await sees('Signed and authorised');
});
