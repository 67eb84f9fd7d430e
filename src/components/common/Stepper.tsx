import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clampNumber } from '../../domain/common/math';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { LiveText } from './LiveText';

interface StepperProps {
  /** Completes the accessible names "Increase …" and "Decrease …". */
  label: string;
  value: number;
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => unknown;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="minus"
        tint="action"
        label={t('actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(clampNumber(value - step, min, max))}
      />
      <LiveText variant="subheading" align="center" style={styles.value}>
        {valueText ?? String(value)}
      </LiveText>
      <IconButton
        icon="plus"
        tint="action"
        label={t('actions.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(clampNumber(value + step, min, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
