import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readLegalLinks } from '../../config/legalLinks';
import { SUBSCRIPTION_MANAGEMENT_URLS } from '../../domain/premium/product';
import { useStoreName } from '../../hooks/premium/useStoreName';
import { useNavigator } from '../../hooks/useNavigator';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { RestorePurchasesRow } from './RestorePurchasesRow';

function LegalLink({ label, url }: { label: string; url: string }): ReactElement {
  const openLink = useOpenLink();
  return (
    <Button role="link" variant="text" size="small" label={label} onPress={() => openLink(url)} />
  );
}

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const navigator = useNavigator();
  const openLink = useOpenLink();
  const store = useStoreName();
  const { termsUrl, privacyPolicyUrl } = readLegalLinks();

  return (
    <Section title={t('subscription')}>
      <ListCard>
        <LinkRow
          role="link"
          icon="credit-card"
          title={t('manage.title')}
          subtitle={t('manage.summary', { store })}
          onPress={() => openLink(SUBSCRIPTION_MANAGEMENT_URLS[billing.storeId])}
        />
        <RestorePurchasesRow />
        <LinkRow
          icon="shield-check"
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          onPress={() => navigator.navigate('Privacy')}
        />
      </ListCard>
      <AppText variant="caption" tone="textMuted">
        {t(`renewalTerms.${billing.storeId}`)}
      </AppText>
      <Row gap="lg" wrap>
        {termsUrl !== undefined && <LegalLink label={t('termsOfUse')} url={termsUrl} />}
        {privacyPolicyUrl !== undefined && (
          <LegalLink label={t('privacyPolicy')} url={privacyPolicyUrl} />
        )}
      </Row>
    </Section>
  );
}
