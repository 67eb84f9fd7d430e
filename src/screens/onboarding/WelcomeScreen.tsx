import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/Screen';

export function WelcomeScreen(): ReactElement {
  return <ScrollScreen>{null}</ScrollScreen>;
}
