import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestartApp } from '../../hooks/useRestartApp';
import { useServices } from '../../hooks/useServices';
import { deleteAllData } from '../../storage/deleteAllData';
import { ConfirmationDialog } from '../common/ConfirmationDialog';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { TextField } from '../common/TextField';

function DeleteDataDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const services = useServices();
  const restartApp = useRestartApp();
  const [text, setText] = useState('');
  const word = t('delete.word');
  return (
    <ConfirmationDialog
      title={t('delete.title')}
      message={t('delete.message')}
      onCancel={onCancel}
      confirmButton={{
        label: t('delete.confirm'),
        variant: 'danger',
        disabled: text.trim().toUpperCase() !== word,
        onPress: () => restartApp(() => deleteAllData(services)),
      }}
    >
      <TextField
        label={t('delete.label', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmationDialog>
  );
}

export function DeleteDataButton(): ReactElement {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <LinkRow
          icon="trash-can"
          tint="danger"
          title={t('delete.title')}
          titleTone="dangerText"
          hasChevron={false}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <DeleteDataDialog onCancel={() => setIsOpen(false)} />}
    </>
  );
}
