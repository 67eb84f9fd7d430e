import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EnergyTargetFields } from '../../components/targets/EnergyTargetFields';
import { WaterTargetFields } from '../../components/targets/WaterTargetFields';
import { useTargetsEditor } from '../../hooks/targets/useTargetsEditor';

export function MacroTargetsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { form, profile, fillSuggestedTargets, saveTargets, discardDialog } = useTargetsEditor();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('targets.title')} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('targets.useSuggested')}
            onPress={fillSuggestedTargets}
          />
          <Button fill label={t('targets.save')} onPress={saveTargets} />
        </>
      }
    >
      <EnergyTargetFields form={form} />
      <WaterTargetFields form={form} profile={profile} />
      <AppText variant="caption" tone="textMuted">
        {t('targets.historyNote')}
      </AppText>
      {discardDialog}
    </ScrollScreen>
  );
}
