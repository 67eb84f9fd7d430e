import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { TINTS, type Tint } from '../../constants/themes';
import { useAnnouncement } from '../../hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface BannerProps {
  title: string;
  message?: string;
  /** `warning` and `danger` banners have role `alert` and are announced. */
  tint?: Tint;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({
  title,
  message,
  tint = 'warning',
  icon,
  action,
}: BannerProps): ReactElement {
  const { foreground } = TINTS[tint];
  const isAlert = tint === 'warning' || tint === 'danger';
  useAnnouncement(isAlert ? `${title}. ${message ?? ''}` : undefined);
  return (
    <Card tint={tint} style={styles.card}>
      <Row gap="sm" justify="flex-end" wrap>
        <Row accessible role={isAlert ? 'alert' : undefined} gap="md" style={styles.content}>
          <Icon name={icon ?? (isAlert ? 'alert' : 'information')} tone={foreground} />
          <Column fill>
            <AppText variant="label" weight="bold" tone={foreground}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="caption" tone={foreground}>
                {message}
              </AppText>
            )}
          </Column>
        </Row>
        {action && (
          <Button size="small" variant={tint === 'danger' ? 'danger' : 'outline'} {...action} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
