import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoachMessage } from '../../hooks/coach/useCoachMessage';
import { useNavigator } from '../../hooks/useNavigator';

import { CoachCard } from './CoachCard';

export function CoachMessageCard(): ReactElement {
  const { t } = useTranslation('coaches');
  const navigator = useNavigator();
  const { coachId, text, passage } = useCoachMessage();
  return (
    <CoachCard
      coachId={coachId}
      message={text}
      passage={passage}
      action={{
        label: t('card.switch'),
        'aria-label': t('card.switchLabel'),
        onPress: () => navigator.navigate('CoachPicker'),
      }}
    />
  );
}
