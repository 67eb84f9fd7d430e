import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { getGlassMl } from '../../domain/reminders/reminderPayload';
import { MAX_WATER_TIME_COUNT } from '../../domain/reminders/reminderSettings';
import type { ToggleReminder } from '../../hooks/reminders/useReminderSwitches';
import { useReminderTimeFormat } from '../../hooks/reminders/useReminderTimeFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectReminderSettings } from '../../store/reminders/remindersSlice';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { SwitchRow } from '../common/SwitchRow';

import { ReminderTile } from './ReminderTile';
import { WaterTimeSheet } from './WaterTimeSheet';

export function WaterReminder({ onToggle }: { onToggle: ToggleReminder }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatVolume } = useFormatters();
  const { formatReminderTime } = useReminderTimeFormat();
  const { units } = useAppSelector(selectProfile);
  const { enabledKinds, waterTimes } = useAppSelector(selectReminderSettings);
  const [editedIndex, setEditedIndex] = useState<number>();
  const isEnabled = enabledKinds.includes('water');
  const timeTexts = waterTimes.map(minuteOfDay => formatReminderTime({ minuteOfDay }));
  return (
    <>
      <SwitchRow
        title={t('kinds.water')}
        subtitle={t('descriptions.water', { amount: formatVolume(getGlassMl(units)) })}
        leading={<ReminderTile kind="water" />}
        isOn={isEnabled}
        onChange={isOn => onToggle('water', isOn)}
      />
      {isEnabled && (
        <Row gap="sm" wrap style={styles.times}>
          {timeTexts.map((timeText, index) => (
            <Button
              key={timeText}
              size="small"
              variant="water"
              label={timeText}
              aria-label={t('time.change', { kind: t('kinds.water'), time: timeText })}
              onPress={() => setEditedIndex(index)}
              style={styles.button}
            />
          ))}
          {waterTimes.length < MAX_WATER_TIME_COUNT && (
            <Button
              size="small"
              variant="outline"
              icon="plus"
              label={t('common:actions.add')}
              aria-label={t('time.add')}
              onPress={() => setEditedIndex(waterTimes.length)}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {editedIndex !== undefined && (
        <WaterTimeSheet index={editedIndex} onClose={() => setEditedIndex(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { padding: SPACING.md, paddingTop: 0 },
  // Fits the widest time, so the buttons align in columns.
  button: { minWidth: 76, paddingHorizontal: SPACING.xs },
});
