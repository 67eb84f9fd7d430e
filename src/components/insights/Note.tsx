import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';

export function Note({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" tone="textMuted">
      {children}
    </AppText>
  );
}
