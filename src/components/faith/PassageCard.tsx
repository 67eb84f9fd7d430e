import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyPassage } from '../../domain/faith/dailyVerse';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

import { PassageHeader } from './PassageHeader';
import { PassageQuote } from './PassageQuote';

interface PassageCardProps {
  passage: DailyPassage;
  children?: ReactNode;
}

export function PassageCard({ passage, children }: PassageCardProps): ReactElement {
  const { t } = useTranslation('reflections');
  return (
    <Card>
      <PassageHeader passage={passage} />
      <PassageQuote passage={passage} />
      <AppText>{t(`passages.${passage.id}`)}</AppText>
      {children}
    </Card>
  );
}
