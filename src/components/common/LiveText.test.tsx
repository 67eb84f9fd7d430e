import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveText } from './LiveText';

test('announces a changed text and not the initial one', () => {
  render(<LiveText>1 serving</LiveText>);

  screen.rerender(<LiveText>2 servings</LiveText>);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['2 servings'],
  ]);
});
