import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MissingPermission } from '../../hooks/reminders/useReminderSwitches';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../common/Banner';

interface PermissionBannerProps {
  /** `undetermined` follows a restore on a new iPhone, whose settings have no entry until a request. */
  permission: MissingPermission;
  onRequest: () => Promise<void>;
}

export function PermissionBanner({ permission, onRequest }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { permissions } = useServices();
  return (
    <Banner
      icon="bell-off"
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
      action={
        permission === 'denied'
          ? { label: t('common:actions.openSettings'), onPress: permissions.openSettings }
          : { label: t('permission.allow'), onPress: onRequest }
      }
    />
  );
}
