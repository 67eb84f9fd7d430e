import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toggleValue } from '../../domain/common/arrays';
import { FAST_CATEGORIES } from '../../domain/fasts/fastSettings';
import type { FastForm } from '../../hooks/fasts/useFastForm';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';

import { CATEGORY_ILLUSTRATIONS } from './fastAppearance';

const ABSTINENCE_KEYS = ['socialMedia', 'television', 'news', 'shopping', 'games'] as const;

function AbstinenceFields({ form: { control } }: { form: FastForm }): ReactElement {
  const { t } = useTranslation('fasts');
  const { field } = useController({ control, name: 'abstinence' });
  const suggestions = ABSTINENCE_KEYS.map(key => t(`abstinences.${key}`));
  return (
    <Section title={t('editor.exclusions')}>
      <Row gap="sm" wrap>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={field.value === suggestion}
            onPress={() => field.onChange(suggestion)}
          />
        ))}
      </Row>
      <FormTextField control={control} name="abstinence" label={t('editor.abstinence')} />
    </Section>
  );
}

function ExclusionFields({ form: { draft, updateSettings } }: { form: FastForm }): ReactElement {
  const { t } = useTranslation('fasts');
  return (
    <Section title={t(draft.hours ? 'editor.timedExclusions' : 'editor.exclusions')}>
      <AppText variant="caption" tone="textMuted">
        {t('editor.exclusionsHint')}
      </AppText>
      <Row gap="sm" wrap>
        {FAST_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            illustration={CATEGORY_ILLUSTRATIONS[category]}
            isSelected={draft.exclusions.includes(category)}
            onPress={() => updateSettings({ exclusions: toggleValue(draft.exclusions, category) })}
          />
        ))}
      </Row>
    </Section>
  );
}

export function FastRuleFields({ form }: { form: FastForm }): ReactElement {
  return form.draft.kind === 'non_food' ? (
    <AbstinenceFields form={form} />
  ) : (
    <ExclusionFields form={form} />
  );
}
