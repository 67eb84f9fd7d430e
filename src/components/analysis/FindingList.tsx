import type { ReactElement } from 'react';

import type { Tint } from '../../constants/themes';
import type { FindingText } from '../../domain/analysis/assessmentText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { IconTile } from '../common/Tile';

interface FindingListProps {
  title: string;
  findings: FindingText[];
  emptyMessage: string;
  icon: IconName;
  tint: Tint;
}

export function FindingList({
  title,
  findings,
  emptyMessage,
  icon,
  tint,
}: FindingListProps): ReactElement {
  return (
    <Section title={title}>
      {findings.length > 0 ? (
        <ListCard>
          {findings.map(finding => (
            <ListRow
              key={finding.title}
              leading={<IconTile name={icon} tint={tint} size={36} />}
              title={finding.title}
              subtitle={finding.detail}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <AppText variant="caption" tone="textMuted">
            {emptyMessage}
          </AppText>
        </Card>
      )}
    </Section>
  );
}
