import { screen } from '@testing-library/react-native';

import { buildRoom } from './builders';
import { enterText, launchApp, pressControl } from './renderApp';
import type { Fixture } from '../dev/seedDatabase';

/** Opens the detail of the room "Bedroom", which is the default for `fixture.rooms`. */
export async function launchRoomDetail(fixture: Fixture = {}) {
  const dependencies = await launchApp({ rooms: [buildRoom()], ...fixture });
  await pressControl(/Bedroom/);
  return dependencies;
}

export function getRoomRow(roomName: string) {
  return screen.getByRole('button', { name: roomName });
}

/** Fills in and saves the open indoor or outdoor reading sheet. */
export async function submitClimate(temperature: string, humidity: string) {
  await enterText('Temperature', temperature);
  await enterText('Humidity', humidity);
  await pressControl('Save reading');
}
