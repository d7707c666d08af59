import { screen } from '@testing-library/react-native';

import { BEDROOM_TEMP_SENSOR } from '../../dev/fakeAccessories';
import { enterText, openTab, pressControl, renderApp } from '../renderApp';
import { createConnectedDependencies } from '../smartHomeHelpers';

describe('acceptance check 12: a resync after a synced room was renamed', () => {
  beforeEach(async () => {
    const dependencies = await createConnectedDependencies();
    dependencies.smartHome.listHistory = async () => [];
    await renderApp(dependencies);
    await pressControl(/Bedroom/);
    await pressControl('Edit room');
    await enterText('Name', 'Nursery');
    await pressControl('Save');
    await pressControl('Back');
    dependencies.smartHome.addAccessory({
      ...BEDROOM_TEMP_SENSOR,
      accessoryId: 'window-temp',
      deviceId: 'window-device',
      name: 'Window thermometer',
    });
    await openTab('Settings');
    await pressControl(/Resync/);
    await openTab('Rooms');
  });

  it('keeps the name', () => {
    expect(screen.getByRole('button', { name: /Nursery/ })).toBeOnTheScreen();
    expect(screen.queryByText('Bedroom')).toBeNull();
  });

  it('lists the new sensor in the picker', async () => {
    await pressControl(/Nursery/);
    await pressControl('Edit room');
    await pressControl(/^Temperature, Bedroom thermometer/);

    expect(screen.getByRole('radio', { name: /Window thermometer/ })).not.toBeChecked();
  });
});
