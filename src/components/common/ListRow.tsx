import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import { COLUMN_MAX_FONT_SCALE } from '../../constants/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleTone?: ColorToken;
  /** A string, or inline AppText elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Text at the end of the row. */
  value?: string;
  hasChevron?: boolean;
  /** A control at the end of the row, outside the area that `onPress` covers. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  value,
  hasChevron,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="label" tone={titleTone} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {value !== undefined && (
        <AppText
          variant="label"
          align="right"
          maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {hasChevron && <Icon name="chevron-right" size={22} tone="textMuted" />}
    </>
  );
  return (
    <Row gap="sm" style={[styles.row, style]}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  value: { maxWidth: '40%' },
});
