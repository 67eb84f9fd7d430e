import { useEffect, useState, type ReactElement } from 'react';

import { Row, type LayoutProps } from './Layout';
import { PressListenerContext } from './Touchable';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * The row of a screen's or a sheet's main buttons. It ignores the second tap of a double tap, also
 * when the first one replaced its buttons.
 */
export function Footer({ style, children }: Pick<LayoutProps, 'style' | 'children'>): ReactElement {
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    const timer = isLocked
      ? setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isLocked]);

  return (
    <Row gap="sm" wrap align="stretch" pointerEvents={isLocked ? 'box-only' : 'auto'} style={style}>
      <PressListenerContext value={() => setIsLocked(true)}>{children}</PressListenerContext>
    </Row>
  );
}
