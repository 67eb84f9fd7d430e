import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tint } from '../../constants/themes';
import { getConfidenceLevel, type ConfidenceLevel } from '../../domain/analysis/confidence';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Layout';

const LEVEL_APPEARANCE: Record<ConfidenceLevel, { tint: Tint; icon: IconName }> = {
  low: { tint: 'neutral', icon: 'signal-cellular-1' },
  medium: { tint: 'warning', icon: 'signal-cellular-2' },
  high: { tint: 'action', icon: 'signal-cellular-3' },
};

interface ConfidenceBadgeProps {
  confidence: number;
  isEdited: boolean;
}

export function ConfidenceBadge({ confidence, isEdited }: ConfidenceBadgeProps): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatPercent } = useFormatters();
  const level = getConfidenceLevel(confidence);
  return (
    <Row gap="xs" wrap style={styles.badges}>
      <Badge
        {...LEVEL_APPEARANCE[level]}
        label={t(`confidence.${level}`, { percent: formatPercent(confidence) })}
      />
      {isEdited && <Badge tint="water" icon="pencil" label={t('confidence.edited')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
