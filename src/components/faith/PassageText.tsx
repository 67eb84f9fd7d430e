import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import type { Passage } from '../../domain/faith/passage';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

interface PassageTextProps {
  passage: Passage;
  /** Set on a surface that is dark in every theme. */
  isOnDarkSurface?: boolean;
  align?: TextStyle['textAlign'];
}

/** A passage followed by its reference. */
export function PassageText({ passage, isOnDarkSurface, align }: PassageTextProps): ReactElement {
  return (
    <Column accessible gap="xs">
      <AppText weight="italic" tone={isOnDarkSurface ? 'onSummary' : 'text'} align={align}>
        {passage.text}
      </AppText>
      <AppText
        variant="caption"
        weight="semibold"
        tone={isOnDarkSurface ? 'gold' : 'action'}
        align={align}
      >
        {passage.reference}
      </AppText>
    </Column>
  );
}
