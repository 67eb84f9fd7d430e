import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';

export function RecipeMethod({ instructions }: { instructions: string }): ReactElement | null {
  const { t } = useTranslation('recipeImport');
  const steps = instructions.split('\n').filter(step => step.trim() !== '');
  if (steps.length === 0) {
    return null;
  }
  return (
    <Section title={t('method')}>
      <Card>
        {steps.map((step, index) => (
          <Row key={index} accessible gap="md" align="flex-start">
            <Badge label={String(index + 1)} />
            <AppText fill>{step}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
