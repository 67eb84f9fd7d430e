import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message === undefined ? null : (
    <AppText role="alert" variant="caption" tone="dangerText">
      {message}
    </AppText>
  );
}
