import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_DAILY_PHOTO_COUNT } from '../../domain/api/analyseMeal';
import { toLocalDate } from '../../domain/common/dates';
import type { SubscriptionState } from '../../hooks/premium/usePremiumPurchase';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SummaryCard } from '../common/Card';
import { HaloIllustration } from '../common/HaloIllustration';
import { Illustration } from '../common/Illustration';
import { Column, Row } from '../common/Layout';

import { AllowanceComparison } from './AllowanceComparison';

interface PremiumHeroCardProps {
  state: SubscriptionState;
  expiresAt?: string;
}

export function PremiumHeroCard({ state, expiresAt }: PremiumHeroCardProps): ReactElement {
  const { t } = useTranslation('premium');
  const { formatDate } = useFormatters();
  const isActive = state === 'active';
  const title = t(`hero.${state}.title`);
  useAnnouncement(isActive ? title : undefined);

  return (
    <SummaryCard>
      <Row gap="lg" justify="center">
        <Illustration name="pancakes" size={44} />
        <HaloIllustration name={isActive ? 'crown' : 'camera-with-flash'} size={112} />
        <Illustration name="green-salad" size={44} />
      </Row>
      <Column gap="xs">
        <AppText role="heading" variant="heading" tone="onSummary" align="center">
          {title}
        </AppText>
        <AppText tone="onSummaryMuted" align="center">
          {t(`hero.${state}.message`, { limit: FREE_DAILY_PHOTO_COUNT })}
        </AppText>
      </Column>
      {state !== 'offer' && expiresAt !== undefined && (
        <Row justify="center">
          <Badge
            icon={isActive ? 'check-circle' : 'calendar'}
            tint={isActive ? 'action' : 'warning'}
            label={t(`hero.${state}.date`, {
              date: formatDate(toLocalDate(new Date(expiresAt)), 'monthDayYear'),
            })}
          />
        </Row>
      )}
      {!isActive && <AllowanceComparison />}
    </SummaryCard>
  );
}
