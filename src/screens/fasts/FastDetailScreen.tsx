import type { ReactElement } from 'react';

import { FastDetail } from '../../components/fasts/FastDetail';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRouteParams } from '../../hooks/useNavigator';
import { selectFastById } from '../../store/fasts/fastsSlice';

/** Renders nothing during the exit transition that follows the deletion of the fast. */
export function FastDetailScreen(): ReactElement | null {
  const { fastId } = useRouteParams<'FastDetail'>();
  const fast = useAppSelector(state => selectFastById(state, fastId));
  return fast ? <FastDetail fast={fast} /> : null;
}
