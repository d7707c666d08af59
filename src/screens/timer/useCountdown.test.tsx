import { screen } from '@testing-library/react-native';

import { CountdownRing } from './CountdownRing';
import { SessionChip } from './SessionChip';
import { SessionTracker } from './SessionTracker';
import { buildReading, buildRoom, buildRunningSession } from '../../../test/builders';
import { advanceTimers, launchApp, pressControl } from '../../../test/renderApp';
import { SECOND_MS } from '../../domain/time';

type Element = typeof screen.root;

/** A render creates new props for its children, so their parent is the root of that render. */
function listRenderRoots(element: Element, previousProps: Set<unknown>): unknown[] {
  const children = element.children.filter((child: Element | string) => typeof child !== 'string');
  return children.some((child: Element) => !previousProps.has(child.props))
    ? [element.type]
    : children.flatMap((child: Element) => listRenderRoots(child, previousProps));
}

it('renders only the components that show the time when 1 s passes', async () => {
  const { clock } = await launchApp({
    rooms: [buildRoom()],
    readings: [buildReading()],
    sessions: [buildRunningSession({ plannedMin: 10 })],
  });
  await pressControl('Bedroom');
  await pressControl('Open timer');
  await advanceTimers(SECOND_MS);
  const previousProps = new Set(screen.root.findAll(() => true).map(({ props }: Element) => props));

  clock.advanceTime(SECOND_MS);
  await advanceTimers(SECOND_MS);

  expect(screen.getByRole('timer', { name: '9:59 of 10 min' })).toBeOnTheScreen();
  expect(new Set(listRenderRoots(screen.root, previousProps))).toEqual(
    new Set([CountdownRing, SessionChip, SessionTracker]),
  );
});
