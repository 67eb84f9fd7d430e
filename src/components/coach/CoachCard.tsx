import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COACH_APPEARANCE } from '../../constants/coaches';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { Passage } from '../../domain/faith/passage';
import type { CoachId } from '../../domain/profile/profile';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Card } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { Column, Row } from '../common/Layout';
import { PassageQuote } from '../faith/PassageQuote';

interface CoachCardProps {
  coachId: CoachId;
  /** Follows the coach's name in the title. */
  detail?: string;
  message: string;
  /** A text button at the end of the title row. */
  action?: ButtonProps;
  /** Quoted above the message, which comments on it. */
  passage?: Passage;
}

export function CoachCard({
  coachId,
  detail,
  message,
  action,
  passage,
}: CoachCardProps): ReactElement {
  const { t } = useTranslation(['coaches', 'common']);
  const name = t(`common:coachNames.${coachId}`);
  return (
    <Card tint="action" style={styles.card}>
      <Column>
        <Row gap="sm" style={styles.header}>
          <Illustration name={COACH_APPEARANCE[coachId].illustration} size={22} />
          <AppText role="heading" variant="caption" weight="bold" tone="action" fill>
            {detail ? t('card.titleWithDetail', { name, detail }) : t('card.title', { name })}
          </AppText>
          {action && <Button variant="text" size="small" {...action} />}
        </Row>
        <Column gap="sm">
          {passage && <PassageQuote passage={passage} />}
          <AppText testID="coach-message">{message}</AppText>
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: { minHeight: MIN_TOUCH_SIZE },
});
