import { screen, within } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

/** Counts the distinct x coordinates that a visible SVG path joins to another one. */
export function countLineVertices(chartName: RegExp) {
  const xCoordinates = within(screen.getByRole('img', { name: chartName }))
    .UNSAFE_queryAllByType(Path)
    .filter(({ props }) => props.stroke !== 'transparent')
    .map(({ props }) => [...new Set(String(props.d).match(/(?<=[ML] ?)[\d.]+/g))])
    .filter((pathXCoordinates) => pathXCoordinates.length > 1)
    .flat();
  return new Set(xCoordinates).size;
}

export function countChartDots(chartName: RegExp) {
  return within(screen.getByRole('img', { name: chartName })).UNSAFE_queryAllByType(Circle).length;
}
