import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorToken } from '../../constants/themes';
import type { IntakeStatus, NutrientIntake } from '../../domain/insights/micronutrients';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

import { Note } from './Note';

const STATUS_TONES: Record<IntakeStatus, ColorToken> = {
  low: 'carbs',
  overLimit: 'carbs',
  adequate: 'calories',
  unrated: 'outline',
};

interface IntakeMeterProps {
  intake: NutrientIntake;
  /** Follows the nutrient's name. */
  hint?: string;
  /** Shown below the bar. */
  children?: ReactNode;
}

export function IntakeMeter({ intake, hint, children }: IntakeMeterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { key, ratio, status } = intake;
  return (
    <Column accessible gap="xs">
      <Row gap="sm" align="flex-start">
        <AppText variant="label" fill>
          {t(`nutrients.${key}`)}
          {hint !== undefined && <Note>{`  ${hint}`}</Note>}
        </AppText>
        <AppText variant="label" tone={status === 'unrated' ? 'textMuted' : 'text'}>
          {ratio === undefined ? t('unknown') : formatPercent(ratio)}
        </AppText>
      </Row>
      {ratio !== undefined && <ProgressBar progress={ratio} tone={STATUS_TONES[status]} />}
      {children}
    </Column>
  );
}
