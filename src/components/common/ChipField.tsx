import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { FieldLabel } from './FieldLabel';
import { Column, Row } from './Layout';

interface ChipFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A labelled single choice with more options than a SegmentedControl holds. */
export function ChipField<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <Row role="radiogroup" aria-label={label} gap="sm" wrap>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {hint !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
