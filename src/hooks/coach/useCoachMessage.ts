import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectCoaching } from '../../store/coach/coachSelectors';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

import { formatCoachMessage, type CoachMessage } from './formatCoachMessage';

/** Selects the formatted message, so a diary change that leaves it equal causes no render. */
export function useCoachMessage(): CoachMessage {
  const { t } = useTranslation(['coachMessages', 'coaches']);
  const formatters = useFormatters();
  const coachId = useAppSelector(state => selectProfile(state).coachId);
  const selectMessage = useMemo(
    () =>
      createSelector([selectCoaching], coaching =>
        formatCoachMessage(coaching, coachId, t, formatters),
      ),
    [coachId, t, formatters],
  );
  return useAppSelector(selectMessage, shallowEqual);
}
