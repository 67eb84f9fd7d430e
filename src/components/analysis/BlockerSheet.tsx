import type { ReactElement } from 'react';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useAppSelector } from '../../hooks/useAppStore';
import { isAnalysisLimit, selectAnalysisBlocker } from '../../store/analysis/analysisSelectors';

import { ConsentSheet } from './ConsentSheet';
import { LimitSheet } from './LimitSheet';

interface BlockerSheetProps {
  entry: FoodEntry;
  onConsent: () => unknown;
  onClose: () => void;
}

/** The consent sheet or the limit sheet, while the condition that it explains holds. */
export function BlockerSheet({
  entry: { date, slot },
  onConsent,
  onClose,
}: BlockerSheetProps): ReactElement | null {
  const blocker = useAppSelector(selectAnalysisBlocker);
  if (isAnalysisLimit(blocker)) {
    return <LimitSheet limit={blocker} target={{ date, slot }} onClose={onClose} />;
  }
  return blocker === 'no_consent' ? (
    <ConsentSheet onAccept={onConsent} onDecline={onClose} />
  ) : null;
}
