import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectHomeFasts } from '../../store/fasts/fastSelectors';
import { Column } from '../common/Layout';

import { FastCard } from './FastCard';

/** Home's card for each fast that is active, about to begin, or recently completed. */
export function FastProgressCard(): ReactElement | null {
  const fasts = useAppSelector(selectHomeFasts, shallowEqual);
  return fasts.length === 0 ? null : (
    <Column gap="md">
      {fasts.map(fast => (
        <FastCard key={fast.id} fast={fast} />
      ))}
    </Column>
  );
}
