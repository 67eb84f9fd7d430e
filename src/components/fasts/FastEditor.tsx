import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast, FastKind } from '../../domain/fasts/fast';
import { useFastForm } from '../../hooks/fasts/useFastForm';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SummaryCard } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { HaloIllustration } from '../common/HaloIllustration';
import { Row } from '../common/Layout';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';

import { FAST_TILES } from './fastAppearance';
import { AbstinenceFields, ExclusionFields } from './FastRuleFields';
import { FastScheduleFields } from './FastScheduleFields';

interface FastEditorProps {
  kind: FastKind;
  /** Absent for a new fast. */
  savedFast?: Fast;
}

export function FastEditor({ kind, savedFast }: FastEditorProps): ReactElement {
  const { t } = useTranslation('fasts');
  const form = useFastForm(kind, savedFast);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`kinds.${kind}.name`)} />}
      footer={
        <Button
          fill
          label={t(`editor.${form.submitAction}`)}
          disabled={form.isExpired}
          onPress={form.submitForm}
        />
      }
    >
      <SummaryCard>
        <Row gap="lg">
          <HaloIllustration name={FAST_TILES[kind].name} size={84} />
          <AppText fill variant="caption" tone="onSummary">
            {t(`kinds.${kind}.description`)}
          </AppText>
        </Row>
      </SummaryCard>
      {kind === 'non_food' && <AbstinenceFields form={form} />}
      <FastScheduleFields form={form} />
      {kind !== 'non_food' && <ExclusionFields form={form} />}
      <Section title={t('editor.intentionTitle')}>
        <FormTextField
          control={form.control}
          name="intention"
          multiline
          label={t('editor.intention')}
          placeholder={t('editor.intentionPlaceholder')}
          hint={t('editor.intentionHint')}
        />
      </Section>
      {form.discardDialog}
    </ScrollScreen>
  );
}
