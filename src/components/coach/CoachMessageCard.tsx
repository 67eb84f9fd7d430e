import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';

import { CoachCard } from './CoachCard';

export function CoachMessageCard(): ReactElement {
  const { t } = useTranslation('coaches');
  const coachId = useAppSelector(state => selectProfile(state).coachId);
  return <CoachCard coachId={coachId} message={t(`samples.${coachId}`)} />;
}
