import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../../../test/renderApp';
import { submitClimate } from '../../../test/roomScreenHelpers';
import { listTableRows, rejectNextCommit } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';

describe('with weather at 5 °C', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await launchApp();
    await pressControl('Enter outdoor reading');
  });

  it('shows a manual snapshot instead of the weather', async () => {
    await submitClimate('-12', '70');

    expect(screen.getByText('−12 °C')).toBeOnTheScreen();
    expect(screen.getByText('Entered by you just now')).toBeOnTheScreen();
  });

  it('hides wind and rain for a manual snapshot', async () => {
    await submitClimate('8', '70');

    expect(screen.queryByLabelText(/^(Wind|Rain):/)).not.toBeOnTheScreen();
  });

  it('returns to the weather when the manual snapshot is cleared', async () => {
    await submitClimate('8', '70');

    await pressControl('Enter outdoor reading');
    await pressControl('Clear my reading');

    expect(screen.getByText('5 °C')).toBeOnTheScreen();
  });

  it('rejects 56 °C with the outdoor range', async () => {
    await submitClimate('56', '70');

    expect(screen.getByRole('alert')).toHaveTextContent(/from [-−]50 to 55/);
  });

  it('shows an error, stores nothing and keeps the input when the write fails', async () => {
    rejectNextCommit(dependencies);

    await submitClimate('8', '70');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(await listTableRows(dependencies, 'outdoor_snapshots')).toMatchObject([
      { source: 'weather' },
    ]);
    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('8');
  });
});
