import { useEffect, useState } from 'react';

import type { Size } from '../../domain/analysis/crop';
import type { PhotoSource } from '../../services/photoPicker.service';
import { useServices } from '../useServices';

export interface PickedPhoto {
  uri: string;
  size: Size;
}

interface PhotoSourceState {
  /** The sources whose permission was refused; checked again on each return to the foreground. */
  deniedSources: PhotoSource[];
  /** The source whose last attempt failed or returned a file that is not an image. */
  failedSource: PhotoSource | undefined;
  pickPhoto: (source: PhotoSource) => Promise<void>;
}

export function usePhotoSource(onPicked: (photo: PickedPhoto) => void): PhotoSourceState {
  const { appLifecycle, imageEditor, permissions, photoPicker } = useServices();
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);
  const [failedSource, setFailedSource] = useState<PhotoSource>();

  useEffect(() => {
    async function recheckPermission(source: PhotoSource): Promise<void> {
      if (await permissions.hasPermission(source)) {
        setDeniedSources(sources => sources.filter(other => other !== source));
      }
    }
    return appLifecycle.subscribeToForeground(() => {
      void Promise.allSettled(deniedSources.map(recheckPermission));
    });
  }, [appLifecycle, permissions, deniedSources]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setFailedSource(undefined);
    if (!(await permissions.requestPermission(source))) {
      setDeniedSources(sources => [...sources, source]);
      return;
    }
    try {
      const uri = await photoPicker.pickPhoto(source);
      if (uri) {
        onPicked({ uri, size: await imageEditor.readSize(uri) });
      }
    } catch {
      setFailedSource(source);
    }
  }

  return { deniedSources, failedSource, pickPhoto };
}
