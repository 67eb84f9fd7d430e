import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { IconTile } from '../../components/common/Tile';
import { readModelProviderName } from '../../config/modelProvider';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  analysisConsentChanged,
  selectHasAnalysisConsent,
} from '../../store/analysis/analysisSlice';

const REQUEST_KINDS = [
  { id: 'photo', icon: 'camera' },
  { id: 'recipe', icon: 'chef-hat' },
  { id: 'barcode', icon: 'barcode-scan' },
  { id: 'purchase', icon: 'crown' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasAnalysisConsent);
  const provider = readModelProviderName() ?? t('privacy.defaultProvider');
  return (
    <ScrollScreen header={<ScreenHeader title={t('privacy.title')} />}>
      <Card tint="action">
        <EmptyState
          isCompact
          illustration="locked"
          tint="warning"
          title={t('privacy.headline')}
          message={t('privacy.introduction')}
        />
      </Card>
      <Section title={t('privacy.sentTitle')}>
        <ListCard>
          {REQUEST_KINDS.map(({ id, icon }) => (
            <ListRow
              key={id}
              leading={<IconTile name={icon} />}
              title={t(`privacy.${id}.title`)}
              subtitle={t(`privacy.${id}.message`, { provider })}
            />
          ))}
        </ListCard>
        <AppText variant="caption" tone="textMuted">
          {t('privacy.identifier')}
        </AppText>
      </Section>
      <ListCard>
        <SwitchRow
          title={t('privacy.consent')}
          subtitle={t('privacy.consentSummary')}
          isOn={hasConsent}
          onChange={isOn => dispatch(analysisConsentChanged(isOn))}
        />
      </ListCard>
    </ScrollScreen>
  );
}
