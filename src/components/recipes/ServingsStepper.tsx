import type { ReactElement } from 'react';

import { SERVING_STEP } from '../../domain/household/portions';
import { MAX_SERVINGS } from '../../domain/plan/plannedMeal';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { Stepper } from '../common/Stepper';

interface ServingsStepperProps {
  label: string;
  value: number;
  max?: number;
  onChange: (servings: number) => unknown;
}

export function ServingsStepper({
  max = MAX_SERVINGS,
  ...stepperProps
}: ServingsStepperProps): ReactElement {
  const { formatServingCount } = usePlanFormatters();
  return (
    <Stepper
      {...stepperProps}
      valueText={formatServingCount(stepperProps.value)}
      min={SERVING_STEP}
      max={max}
      step={SERVING_STEP}
    />
  );
}
