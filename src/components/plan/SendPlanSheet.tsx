import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { buildMailtoUrl } from '../../domain/plan/mailtoUrl';
import { usePlanText } from '../../hooks/plan/usePlanText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectProfile } from '../../store/profile/profileSlice';
import { ActionButtonRow } from '../common/ActionButtonRow';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldLabel } from '../common/FieldLabel';
import { Column } from '../common/Layout';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { PlanEmailSheet } from '../settings/PlanEmailSheet';

interface SendPlanSheetProps {
  weekStart: LocalDate;
  onClose: () => void;
}

/** Share and Copy are always offered, because `openUrl` also succeeds without a mail account. */
export function SendPlanSheet({ weekStart, onClose }: SendPlanSheetProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { sharing } = useServices();
  const { title, text } = usePlanText(weekStart);
  const planEmail = useAppSelector(state => selectProfile(state).planEmail);
  const [addressPurpose, setAddressPurpose] = useState<'edit' | 'send'>();
  const [status, setStatus] = useState<'opened' | 'unavailable' | 'copied'>();

  async function openMailApp(address: string | undefined): Promise<void> {
    if (address === undefined) {
      setAddressPurpose('send');
      return;
    }
    const isOpened = await sharing.openUrl(buildMailtoUrl({ address, subject: title, body: text }));
    setStatus(isOpened ? 'opened' : 'unavailable');
  }

  async function handleAddressSaved(address: string | undefined): Promise<void> {
    setAddressPurpose(undefined);
    if (addressPurpose === 'send') {
      await openMailApp(address);
    }
  }

  async function copyPlan(): Promise<void> {
    await sharing.copyText(text);
    setStatus('copied');
  }

  return (
    <BottomSheet
      title={t('email.title')}
      onClose={onClose}
      footer={
        <Column fill gap="sm">
          {status && (
            <Banner
              tint={status === 'unavailable' ? 'warning' : 'action'}
              title={t(`email.status.${status}.title`)}
              message={t(`email.status.${status}.message`)}
            />
          )}
          <ActionButtonRow
            actions={[
              {
                icon: 'share-variant',
                label: t('common:actions.share'),
                onPress: () => sharing.shareText({ title, text }),
              },
              { icon: 'content-copy', label: t('email.copy'), onPress: copyPlan },
            ]}
          />
          <Button label={t('email.open')} onPress={() => openMailApp(planEmail)} />
        </Column>
      }
    >
      <ListCard>
        <LinkRow
          icon="email-outline"
          title={t('email.recipient')}
          subtitle={planEmail ?? t('email.noAddress')}
          onPress={() => setAddressPurpose('edit')}
        />
      </ListCard>
      <Column gap="xs">
        <FieldLabel>{t('email.preview')}</FieldLabel>
        <Card>
          <AppText variant="caption">{text}</AppText>
        </Card>
      </Column>
      {addressPurpose && (
        <PlanEmailSheet
          isRequired={addressPurpose === 'send'}
          onSaved={handleAddressSaved}
          onClose={() => setAddressPurpose(undefined)}
        />
      )}
    </BottomSheet>
  );
}
