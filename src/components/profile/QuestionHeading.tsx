import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function QuestionHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  useAnnouncement(title);
  return (
    <Column gap="xs" style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="textMuted">{subtitle}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: SPACING.sm } });
