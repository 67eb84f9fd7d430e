import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { sumItemNutrients } from '../../domain/food/foodItem';
import type { EstimateReview } from '../../hooks/analysis/useEstimateReview';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';

const MIN_WINDOW_WIDTH_PER_FULL_LABEL = 180;

interface EstimateSwitcherProps {
  review: EstimateReview;
  onCompare: () => void;
}

export function EstimateSwitcher({ review, onCompare }: EstimateSwitcherProps): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatNumber } = useFormatters();
  const isWide =
    useWindowDimensions().width / review.estimates.length >= MIN_WINDOW_WIDTH_PER_FULL_LABEL;
  const options = review.estimates.map(({ id, position, items }) => ({
    value: id,
    label: t(isWide ? 'result.estimateWithKcal' : 'result.shortEstimateWithKcal', {
      position,
      kcal: formatNumber(sumItemNutrients(items).kcal),
    }),
  }));
  return (
    <Row gap="xs">
      <Column fill>
        <SegmentedControl
          label={t('result.estimates')}
          options={options}
          value={review.selectedEstimate.id}
          onChange={review.selectEstimate}
        />
      </Column>
      <IconButton
        icon="compare-horizontal"
        tint="action"
        label={t('result.compare')}
        onPress={onCompare}
      />
    </Row>
  );
}
