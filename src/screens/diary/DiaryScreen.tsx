import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/Screen';

export function DiaryScreen(): ReactElement {
  return <ScrollScreen>{null}</ScrollScreen>;
}
