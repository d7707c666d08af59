import { Keyboard } from 'react-native';

import { launchApp, pressControl } from '../../test/renderApp';

it('dismisses the keyboard of the screen when it opens', async () => {
  await launchApp();
  await pressControl('Add room');
  jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Outside walls');

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
