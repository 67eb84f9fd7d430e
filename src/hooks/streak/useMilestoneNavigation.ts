import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { milestoneCelebrated, selectPendingMilestone } from '../../store/streak/streakSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useNavigator } from '../useNavigator';

/** Opens a pending celebration once the calling screen has focus, so it never covers a form. */
export function useMilestoneNavigation(): void {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const milestone = useAppSelector(selectPendingMilestone);
  useFocusEffect(
    useCallback(() => {
      if (milestone !== undefined) {
        navigator.navigate('Milestone', { milestone });
        dispatch(milestoneCelebrated(milestone));
      }
    }, [dispatch, navigator, milestone]),
  );
}
