import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { getCyclicItem, getDayIndex } from '../../domain/faith/dailyRotation';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

export function TableGraceCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['faith', 'reflections']);
  const graces = t('reflections:graces', { returnObjects: true });
  return (
    <Card tint="warning" gap="xs">
      <Row gap="sm">
        <Icon name="hands-pray" size={18} tone="warningText" />
        <AppText role="heading" variant="caption" weight="bold" tone="warningText">
          {t('verse.grace')}
        </AppText>
      </Row>
      <AppText>{getCyclicItem(graces, getDayIndex(date))}</AppText>
    </Card>
  );
}
