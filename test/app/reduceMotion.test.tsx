import { fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EntryTransition } from '../../src/components/EntryTransition';
import { advanceTimers, launchApp } from '../renderApp';

// Reanimated reads the system setting once, when its module loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

describe.each([
  { isReduced: false, expectedScale: 0.96, expectedOffset: 12 },
  { isReduced: true, expectedScale: 1, expectedOffset: 0 },
])('when Reduce Motion is $isReduced', ({ isReduced, expectedScale, expectedOffset }) => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
  });

  it(`scales a pressed button to ${expectedScale}`, async () => {
    await launchApp();
    const button = screen.getByRole('button', { name: 'Add room' });

    fireEvent(button, 'pressIn');
    await advanceTimers(1000);

    expect(button).toHaveAnimatedStyle({ transform: [{ scale: expectedScale }] });
  });

  it(`starts an entry transition at an offset of ${expectedOffset}`, () => {
    render(<EntryTransition aria-label="Content" />);

    expect(screen.getByLabelText('Content', { includeHiddenElements: true })).toHaveAnimatedStyle({
      transform: [{ translateY: expectedOffset }],
    });
  });
});
