import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';

interface SectionProps {
  title: string;
  /** Muted text at the end of the header, such as a subtotal. */
  detail?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="md">
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="textMuted" align="right">
            {detail}
          </AppText>
        )}
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  title: { flexGrow: 1 },
  action: { marginVertical: -SPACING.sm },
});
