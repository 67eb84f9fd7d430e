import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../domain/common/units';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectProfile } from '../../store/profile/profileSlice';
import { updateProfile } from '../../store/profile/profileThunks';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { RestorePurchasesRow } from '../premium/RestorePurchasesRow';

import { PlanEmailSheet } from './PlanEmailSheet';
import { ThemePicker } from './ThemePicker';

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const profile = useAppSelector(selectProfile);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const closeEmailSheet = (): void => setIsEditingEmail(false);
  return (
    <>
      <Section title={t('theme.title')}>
        <ThemePicker />
      </Section>
      <Section title={t('units.title')}>
        <SegmentedControl
          label={t('units.title')}
          options={UNIT_SYSTEMS.map(value => ({ value, label: t(`units.${value}`) }))}
          value={profile.units}
          onChange={units => dispatch(updateProfile({ units }))}
        />
      </Section>
      <Section title={t('general')}>
        <ListCard>
          <LinkRow
            icon="bell"
            title={t('reminders')}
            subtitle={t('remindersSummary')}
            onPress={() => navigator.navigate('Reminders')}
          />
          <LinkRow
            icon="email"
            title={t('planEmail.title')}
            subtitle={profile.planEmail ?? t('planEmail.notSet')}
            onPress={() => setIsEditingEmail(true)}
          />
          <RestorePurchasesRow />
        </ListCard>
      </Section>
      {isEditingEmail && <PlanEmailSheet onSaved={closeEmailSheet} onClose={closeEmailSheet} />}
    </>
  );
}
