import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/Screen';

export function OnboardingScreen(): ReactElement {
  return <ScrollScreen>{null}</ScrollScreen>;
}
