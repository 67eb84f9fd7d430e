import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { HouseholdSettings } from '../../components/household/HouseholdSettings';
import { MemberSheet } from '../../components/household/MemberSheet';
import { PersonList } from '../../components/household/PersonList';
import type { HouseholdMember } from '../../domain/household/householdMember';
import { HOUSEHOLD_SIZE_RANGE } from '../../domain/profile/profile';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectMinHouseholdSize } from '../../store/household/householdSelectors';

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation('household');
  const [editedMember, setEditedMember] = useState<HouseholdMember>();
  const canAddMember = useAppSelector(selectMinHouseholdSize) < HOUSEHOLD_SIZE_RANGE.max;

  function startAdding(): void {
    setEditedMember({ id: nanoid(), name: '', portionFactor: 1, allergies: [] });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} />}
      footer={canAddMember && <Button fill icon="plus" label={t('add')} onPress={startAdding} />}
    >
      <HouseholdSettings />
      <Section title={t('people')}>
        <PersonList onAdd={startAdding} onEdit={setEditedMember} />
        <AppText variant="caption" tone="textMuted">
          {t('explanation')}
        </AppText>
      </Section>
      {editedMember && (
        <MemberSheet member={editedMember} onClose={() => setEditedMember(undefined)} />
      )}
    </ScrollScreen>
  );
}
