import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectToday } from '../../store/device/deviceSlice';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { selectProfile, selectTargetsOnDate } from '../../store/profile/profileSlice';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigator = useNavigator();
  const { formatKcal, formatVolume } = useFormatters();
  const coachId = useAppSelector(state => selectProfile(state).coachId);
  const targets = useAppSelector(state => selectTargetsOnDate(state, selectToday(state)));
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <>
      <ListCard>
        <LinkRow
          icon="target"
          title={t('links.targets')}
          subtitle={t('links.targetsSummary', {
            kcal: formatKcal(targets.kcal),
            water: formatVolume(targets.waterMl),
          })}
          onPress={() => navigator.navigate('MacroTargets')}
        />
        <LinkRow
          icon="account-voice"
          tint="violet"
          title={t('links.coach')}
          subtitle={t(`common:coachNames.${coachId}`)}
          onPress={() => navigator.navigate('CoachPicker')}
        />
        <LinkRow
          icon="crown"
          tint="warning"
          title={t('links.premium')}
          subtitle={t(isPremium ? 'links.premiumActive' : 'links.premiumOffer')}
          onPress={() => navigator.navigate('Premium')}
        />
        <LinkRow
          icon="cog"
          tint="water"
          title={t('links.settings')}
          subtitle={t('links.settingsSummary')}
          onPress={() => navigator.navigate('Settings')}
        />
      </ListCard>
      <Section title={t('sections.faith')}>
        <ListCard>
          <LinkRow
            icon="candle"
            tint="violet"
            title={t('links.fasts')}
            subtitle={t('links.fastsSummary')}
            onPress={() => navigator.navigate('Fasts')}
          />
          <LinkRow
            icon="bookmark"
            tint="warning"
            title={t('links.verses')}
            subtitle={t('links.versesSummary')}
            onPress={() => navigator.navigate('SavedVerses')}
          />
          <LinkRow
            icon="weather-night"
            tint="water"
            title={t('links.restDay')}
            subtitle={t('links.restDaySummary')}
            onPress={() => navigator.navigate('RestDay')}
          />
        </ListCard>
      </Section>
    </>
  );
}
