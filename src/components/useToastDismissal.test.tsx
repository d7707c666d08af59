import { screen } from '@testing-library/react-native';

import { buildRoom, buildRunningSession, NOW } from '../../test/builders';
import { launchApp, pressControl } from '../../test/renderApp';
import { HOUR_MS } from '../domain/time';

describe('the completion toast', () => {
  beforeEach(async () => {
    await launchApp({
      rooms: [buildRoom()],
      sessions: [buildRunningSession({ startedAt: NOW - HOUR_MS })],
    });
    await pressControl('Complete');
    await pressControl('Bedroom');
  });

  it('stays on the room detail', () => {
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  it.each(['Add reading', 'Start airing'])('is hidden after "%s"', async (buttonName) => {
    await pressControl(buttonName);

    expect(screen.queryByText('1-day streak')).not.toBeOnTheScreen();
  });
});
