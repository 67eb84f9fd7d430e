import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/Screen';

export function ProfileScreen(): ReactElement {
  return <ScrollScreen>{null}</ScrollScreen>;
}
