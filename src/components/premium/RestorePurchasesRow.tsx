import type { ReactElement } from 'react';

export function RestorePurchasesRow(): ReactElement | null {
  return null;
}
