import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '../common/AppText';
import { FieldLabel } from '../common/FieldLabel';
import { Column } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';

type ChoiceFieldProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  hint?: string;
};

/** A SegmentedControl with the visible label and the hint of a TextField. */
export function ChoiceField<Value extends string>({
  hint,
  ...controlProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <FieldLabel>{controlProps.label}</FieldLabel>
      <SegmentedControl {...controlProps} />
      {hint !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
