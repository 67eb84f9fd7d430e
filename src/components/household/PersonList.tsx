import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HouseholdMember } from '../../domain/household/householdMember';
import { STANDARD_ADULT_KCAL } from '../../domain/household/portions';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectToday } from '../../store/device/deviceSlice';
import { selectHouseholdSize } from '../../store/household/householdSelectors';
import { selectHouseholdMembers } from '../../store/household/householdSlice';
import { selectProfile, selectTargetsOnDate } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';

interface PersonListProps {
  onAdd: () => void;
  onEdit: (member: HouseholdMember) => void;
}

/** One row for each person of the household size: the user, the members, then unnamed adults. */
export function PersonList({ onAdd, onEdit }: PersonListProps): ReactElement {
  const { t } = useTranslation('household');
  const navigator = useNavigator();
  const { formatKcal } = useFormatters();
  const { formatAllergy } = usePlanFormatters();
  const userAllergies = useAppSelector(state => selectProfile(state).allergies);
  const targetKcal = useAppSelector(state => selectTargetsOnDate(state, selectToday(state)).kcal);
  const members = useAppSelector(selectHouseholdMembers);
  const namedCount = 1 + members.length;
  const unnamedCount = useAppSelector(selectHouseholdSize) - namedCount;

  function renderSubtitle(portionText: string, allergies: readonly string[]): ReactElement {
    const allergyNames = allergies.map(formatAllergy).join(', ').toLowerCase();
    return (
      <>
        {portionText}
        {allergies.length > 0 && (
          <AppText variant="caption" weight="semibold" tone="dangerText">
            {`\n${t('allergySummary', { allergies: allergyNames })}`}
          </AppText>
        )}
      </>
    );
  }

  return (
    <ListCard>
      <LinkRow
        icon="account"
        title={t('you')}
        subtitle={renderSubtitle(t('yourPortion', { kcal: formatKcal(targetKcal) }), userAllergies)}
        onPress={() => navigator.navigate('EditAnswer', { questionId: 'allergies' })}
      />
      {members.map(member => (
        <LinkRow
          key={member.id}
          icon={member.portionFactor < 1 ? 'human-child' : 'account'}
          tint="violet"
          title={member.name}
          subtitle={renderSubtitle(
            t('portionSummary', { kcal: formatKcal(member.portionFactor * STANDARD_ADULT_KCAL) }),
            member.allergies,
          )}
          onPress={() => onEdit(member)}
        />
      ))}
      {Array.from({ length: unnamedCount }, (_, index) => (
        <LinkRow
          key={index}
          icon="account-outline"
          tint="neutral"
          title={t('unnamed', { number: namedCount + index + 1 })}
          subtitle={t('unnamedHint')}
          onPress={onAdd}
        />
      ))}
    </ListCard>
  );
}
