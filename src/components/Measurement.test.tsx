import { render, screen } from '@testing-library/react-native';

import { Measurement } from './Measurement';

it('gives the unit the lineHeight of the value', () => {
  render(<Measurement variant="titleLarge" value="21.0" unit="°C" />);

  expect(screen.getByText('21.0 °C')).toHaveStyle({ fontSize: 24, lineHeight: 30 });
  expect(screen.getByText('°C')).toHaveStyle({ fontSize: 12, lineHeight: 30 });
});
