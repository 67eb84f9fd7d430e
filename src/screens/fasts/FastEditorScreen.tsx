import { useState, type ReactElement } from 'react';

import { FastEditor } from '../../components/fasts/FastEditor';
import { FastHealthCaution } from '../../components/fasts/FastHealthCaution';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRouteParams } from '../../hooks/useNavigator';
import { selectFastById } from '../../store/fasts/fastsSlice';

export function FastEditorScreen(): ReactElement {
  const { kind, fastId } = useRouteParams<'FastEditor'>();
  const savedFast = useAppSelector(state => selectFastById(state, fastId));
  const [isCautionConfirmed, setIsCautionConfirmed] = useState(false);
  return kind === 'timed' && !savedFast && !isCautionConfirmed ? (
    <FastHealthCaution onConfirm={() => setIsCautionConfirmed(true)} />
  ) : (
    <FastEditor kind={kind} savedFast={savedFast} />
  );
}
