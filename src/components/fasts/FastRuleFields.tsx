import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toggleValue } from '../../domain/common/arrays';
import { FAST_CATEGORIES } from '../../domain/fasts/fastSettings';
import type { FastForm } from '../../hooks/fasts/useFastForm';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';

import { CATEGORY_ILLUSTRATIONS } from './fastAppearance';

const ABSTINENCE_KEYS = ['socialMedia', 'television', 'news', 'shopping', 'games'] as const;

export function AbstinenceFields({ form: { control } }: { form: FastForm }): ReactElement {
  const { t } = useTranslation('fasts');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'abstinence' });
  const suggestions = ABSTINENCE_KEYS.map(key => t(`abstinences.${key}`));
  return (
    <Section title={t('editor.exclusions')}>
      <Row gap="sm" wrap>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={value === suggestion}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </Row>
      <TextField
        ref={ref}
        label={t('editor.abstinence')}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
    </Section>
  );
}

export function ExclusionFields({
  form: { draft, updateSettings },
}: {
  form: FastForm;
}): ReactElement {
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
