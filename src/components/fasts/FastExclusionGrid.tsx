import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { FoodCategory } from '../../domain/food/foodCategory';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';

import { CATEGORY_ILLUSTRATIONS } from './fastAppearance';

export function FastExclusionGrid({
  exclusions,
}: {
  exclusions: readonly FoodCategory[];
}): ReactElement {
  const { t } = useTranslation('fasts');
  return (
    <Section title={t('detail.exclusions')}>
      <Card>
        <Row wrap style={styles.grid}>
          {exclusions.map(category => (
            <Row key={category} gap="sm" style={styles.cell}>
              <Illustration name={CATEGORY_ILLUSTRATIONS[category]} size={24} />
              <AppText fill variant="caption" weight="semibold">
                {t(`categories.${category}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.md },
  cell: { width: '50%', paddingRight: SPACING.xs },
});
