import { impactAsync, notificationAsync } from 'expo-haptics';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics');

describe('expoHaptics', () => {
  it('plays the success pattern for a completion', async () => {
    await expoHaptics.playFeedback('completion');
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('plays a heavy impact for an unlock', async () => {
    await expoHaptics.playFeedback('unlock');
    expect(impactAsync).toHaveBeenCalledWith('heavy');
  });
});
