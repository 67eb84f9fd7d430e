import type { ReactElement } from 'react';

import { TINTS, type Tint } from '../../constants/themes';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';

interface PrayerCardProps {
  title: string;
  text: string;
  icon: IconName;
  tint: Tint;
}

export function PrayerCard({ title, text, icon, tint }: PrayerCardProps): ReactElement {
  const { foreground } = TINTS[tint];
  return (
    <Card tint={tint} gap="xs">
      <Row gap="sm">
        <Icon name={icon} size={18} tone={foreground} />
        <AppText role="heading" variant="caption" weight="bold" tone={foreground}>
          {title}
        </AppText>
      </Row>
      <AppText>{text}</AppText>
    </Card>
  );
}
