import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COACH_APPEARANCE } from '../../constants/coaches';
import { COACH_IDS, type CoachId } from '../../domain/profile/profile';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { OptionCard } from '../common/OptionCard';

interface CoachOptionListProps {
  selectedId: CoachId | undefined;
  onSelect: (coachId: CoachId) => unknown;
}

export function CoachOptionList({ selectedId, onSelect }: CoachOptionListProps): ReactElement {
  const { t } = useTranslation(['coaches', 'common']);
  return (
    <Column role="radiogroup" aria-label={t('picker.title')} gap="md">
      {COACH_IDS.map(coachId => (
        <OptionCard
          key={coachId}
          {...COACH_APPEARANCE[coachId]}
          title={t(`common:coachNames.${coachId}`)}
          description={t(`descriptions.${coachId}`)}
          isSelected={coachId === selectedId}
          onPress={() => onSelect(coachId)}
        >
          <AppText weight="italic">{t(`samples.${coachId}`)}</AppText>
        </OptionCard>
      ))}
    </Column>
  );
}
