import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { convertToTemplateMeals } from '../../domain/plan/templateSchedule';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectDayMeals } from '../../store/plan/mealSelectors';
import { Button } from '../common/Button';

/** Opens a new template with the recipes planned on `date`; renders nothing when it has none. */
export function SaveDayButton({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigator = useNavigator();
  const { formatDate } = useFormatters();
  const initialMeals = convertToTemplateMeals(useAppSelector(state => selectDayMeals(state, date)));
  return initialMeals.length === 0 ? null : (
    <Button
      variant="outline"
      size="small"
      icon="content-save-outline"
      label={t('templates.saveDay', { day: formatDate(date, 'weekday') })}
      onPress={() => navigator.navigate('TemplateEditor', { initialMeals })}
    />
  );
}
