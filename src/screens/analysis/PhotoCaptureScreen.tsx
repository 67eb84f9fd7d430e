import { useState, type ReactElement } from 'react';

import { ConsentStep } from '../../components/analysis/ConsentStep';
import { CropStep } from '../../components/analysis/CropStep';
import { SourceStep } from '../../components/analysis/SourceStep';
import type { PickedPhoto } from '../../hooks/analysis/usePhotoSource';
import { usePhotoSubmission } from '../../hooks/analysis/usePhotoSubmission';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRouteParams } from '../../hooks/useNavigator';
import { selectHasAnalysisConsent } from '../../store/analysis/analysisSlice';

export function PhotoCaptureScreen(): ReactElement {
  const target = useRouteParams<'PhotoCapture'>();
  const hasConsent = useAppSelector(selectHasAnalysisConsent);
  const [photo, setPhoto] = useState<PickedPhoto>();
  // Created here, so that the note is kept when the user goes back for another photo.
  const submission = usePhotoSubmission(target);
  if (!hasConsent) {
    return <ConsentStep />;
  }
  return (
    <>
      {photo ? (
        <CropStep photo={photo} submission={submission} onBack={() => setPhoto(undefined)} />
      ) : (
        <SourceStep target={target} onPicked={setPhoto} />
      )}
      {submission.discardDialog}
    </>
  );
}
