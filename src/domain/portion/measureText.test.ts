import { singularizeMeasureLabel } from './measureText';

test.each([
  ['cookies', 'cookie'],
  ['small brownies', 'small brownie'],
  ['quiches', 'quiche'],
  ['patties', 'patty'],
])('converts the label %j to the singular %j', (label, expected) => {
  expect(singularizeMeasureLabel(label)).toBe(expected);
});
