import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { removeDuplicates } from '../../domain/common/arrays';
import type { LocalDate } from '../../domain/common/dates';
import type { Bottle } from '../../domain/products/bottle';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Illustration } from '../common/Illustration';
import { Column } from '../common/Layout';
import { ProgressRing } from '../common/ProgressRing';
import { OtherDateBadge } from '../logFood/OtherDateBadge';

interface ScannedWaterSummaryProps {
  bottle: Bottle;
  date: LocalDate;
  loggedMl: number;
}

export function ScannedWaterSummary({
  bottle: { product },
  date,
  loggedMl,
}: ScannedWaterSummaryProps): ReactElement {
  const { t } = useTranslation(['barcode', 'water']);
  const { formatVolume } = useFormatters();
  const { totalMl, goalMl } = useWaterProgress(date);
  const total = formatVolume(totalMl);
  const goal = formatVolume(goalMl);
  const title = t('water.added', { amount: formatVolume(loggedMl) });
  const names = removeDuplicates([product?.name ?? t('water.ownBottle'), product?.brand]);
  useAnnouncement(title);
  return (
    <Column align="center" gap="md">
      <ProgressRing
        size={176}
        strokeWidth={14}
        progress={totalMl / goalMl}
        tone="water"
        trackTone="waterTint"
        label={t('water:title')}
        valueText={t('water:progress', { total, goal })}
      >
        <Illustration name="droplet" size={44} />
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {total}
        </AppText>
        <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('water:ofGoal', { goal })}
        </AppText>
      </ProgressRing>
      <Column>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText tone="textMuted" align="center">
          {names.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      {totalMl >= goalMl ? (
        <Badge icon="check" label={t('water.goalReached')} />
      ) : (
        <Badge
          tint="water"
          label={t('water.remaining', { amount: formatVolume(goalMl - totalMl) })}
        />
      )}
      <OtherDateBadge date={date} />
    </Column>
  );
}
