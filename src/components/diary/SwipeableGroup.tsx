import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';

type CloseRow = () => void;

/** A row calls this value as it opens. `closeRow` identifies the row, so it must be stable. */
export const RowOpeningContext = createContext<((closeRow: CloseRow) => void) | undefined>(
  undefined,
);

/** Keeps at most one SwipeableRow among its descendants open. */
export function SwipeableGroup({ children }: { children: ReactNode }): ReactElement {
  const closeOpenRowRef = useRef<CloseRow>(undefined);
  const reportOpening = useCallback((closeRow: CloseRow) => {
    if (closeOpenRowRef.current !== closeRow) {
      closeOpenRowRef.current?.();
      closeOpenRowRef.current = closeRow;
    }
  }, []);

  return <RowOpeningContext value={reportOpening}>{children}</RowOpeningContext>;
}
