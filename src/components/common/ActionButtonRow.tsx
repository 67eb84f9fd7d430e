import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

/** Small outline buttons that share the width. An action that is `false` is omitted. */
export function ActionButtonRow({
  actions,
}: {
  actions: readonly (ButtonProps | false)[];
}): ReactElement {
  return (
    <Row gap="sm" wrap>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <Button key={action.label} fill variant="outline" size="small" {...action} />
        ))}
    </Row>
  );
}
