import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '../../components/backup/BackupSection';
import { AppText } from '../../components/common/AppText';
import { LinkRow } from '../../components/common/LinkRow';
import { ListCard } from '../../components/common/ListCard';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { DeleteDataButton } from '../../components/settings/DeleteDataButton';
import { PreferenceSections } from '../../components/settings/PreferenceSections';
import { useNavigator } from '../../hooks/useNavigator';
import { useServices } from '../../hooks/useServices';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigator = useNavigator();
  const { deviceInfo } = useServices();
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <PreferenceSections />
      <BackupSection />
      <Section title={t('about')}>
        <ListCard>
          <LinkRow
            icon="shield-check"
            tint="violet"
            title={t('privacy.title')}
            subtitle={t('privacy.summary')}
            onPress={() => navigator.navigate('Privacy')}
          />
          <LinkRow
            icon="book-open-page-variant"
            tint="violet"
            title={t('credits.title')}
            subtitle={t('credits.summary')}
            onPress={() => navigator.navigate('Credits')}
          />
        </ListCard>
      </Section>
      <DeleteDataButton />
      <AppText variant="caption" tone="textMuted" align="center">
        {t('version', { version: deviceInfo.getAppVersion() })}
      </AppText>
    </ScrollScreen>
  );
}
