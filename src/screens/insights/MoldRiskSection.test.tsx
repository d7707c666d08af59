import { screen } from '@testing-library/react-native';

import { buildReading, buildRoom, buildSnapshot, NOW } from '../../../test/builders';
import { createAppDependencies, pressControl, renderApp } from '../../../test/renderApp';
import { launchRoomDetail } from '../../../test/roomScreenHelpers';
import { HOUR_MS } from '../../domain/time';

function getRiskCard() {
  return screen.getByHintText('How it’s estimated');
}

function listPastHours(hourCount: number) {
  return Array.from({ length: hourCount }, (_, index) => NOW - index * HOUR_MS);
}

describe('with one reading of 21 °C and 65 % against 5 °C', () => {
  beforeEach(async () => {
    await launchRoomDetail({ readings: [buildReading({ tempC: 21, rh: 65 })] });
  });

  it('shows the level and the surface estimate', () => {
    expect(getRiskCard()).toHaveTextContent(/Elevated.*Coldest wall about 17 °C and 83 %/);
  });

  it('shows the highest safe humidity', () => {
    expect(getRiskCard()).toHaveTextContent(/keep this room below 62 %/);
  });

  it('says that the estimate covers only the present', () => {
    expect(getRiskCard()).toHaveTextContent(/no earlier readings/);
  });

  it('explains the method on a press', async () => {
    await pressControl(/Coldest wall/);

    expect(screen.getByText('An estimate, not a measurement')).toBeOnTheScreen();
  });

  it('becomes low after wallType is set to new from the explanation', async () => {
    await pressControl(/Coldest wall/);
    await pressControl('Set the type of wall');
    await pressControl(/^Outside walls/);
    await pressControl(/^New/, 'radio');
    await pressControl('Save');

    expect(getRiskCard()).toHaveTextContent(/Low.*Coldest wall about 19 °C/);
  });
});

describe('with hourly readings of 21 °C and 65 % against 5 °C', () => {
  it.each([
    { hourCount: 8, expectedText: /Elevated.*Damp for 8 of the 8 hours with readings/ },
    { hourCount: 72, expectedText: /High.*Damp for 24 of the last 24 hours/ },
  ])('counts the critical hours in $hourCount h of data', async ({ hourCount, expectedText }) => {
    await launchRoomDetail({
      readings: listPastHours(hourCount).map((takenAt) => buildReading({ takenAt })),
      snapshots: listPastHours(96).map((fetchedAt) =>
        buildSnapshot({ id: `snapshot-${fetchedAt}`, fetchedAt }),
      ),
    });

    expect(getRiskCard()).toHaveTextContent(expectedText);
  });
});

describe('with a missing input', () => {
  it('asks for a reading', async () => {
    await launchRoomDetail({ readings: [] });

    expect(getRiskCard()).toHaveTextContent(/Unknown.*Needs a recent reading of this room/);
  });

  it('asks for an outdoor snapshot', async () => {
    const dependencies = await createAppDependencies({
      rooms: [buildRoom()],
      readings: [buildReading()],
    });
    await renderApp({ ...dependencies, weatherSource: null });

    await pressControl(/Bedroom/);

    expect(getRiskCard()).toHaveTextContent(/Unknown.*Needs an outdoor reading/);
  });
});
