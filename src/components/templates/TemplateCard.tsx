import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { sumItemNutrients } from '../../domain/food/foodItem';
import type { PrepTemplate } from '../../domain/plan/prepTemplate';
import { listUpcomingDates } from '../../domain/plan/templateSchedule';
import { useAllergenGate } from '../../hooks/allergens/useAllergenGate';
import { useChangeToast } from '../../hooks/plan/useChangeToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectToday } from '../../store/device/deviceSlice';
import { selectIsTemplateApplied, selectTemplateItems } from '../../store/plan/mealSelectors';
import { applyTemplate } from '../../store/plan/templateThunks';
import { ActionButtonRow } from '../common/ActionButtonRow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { FoodTile } from '../food/FoodTile';
import { RestrictionLabels } from '../recipes/RestrictionLabels';

import { ScheduleSheet } from './ScheduleSheet';

const MAX_DATE_BADGE_COUNT = 5;
const MEAL_TILE_SIZE = 32;

interface TemplateCardProps {
  template: PrepTemplate;
  /** The date that the card offers to apply the template on. */
  date: LocalDate;
}

export function TemplateCard({ template, date }: TemplateCardProps): ReactElement {
  const { id, name, meals } = template;
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const showChangeToast = useChangeToast();
  const { formatDate, formatKcal } = useFormatters();
  const { runAfterAllergenCheck, allergenDialog } = useAllergenGate();
  const [isScheduling, setIsScheduling] = useState(false);
  const items = useAppSelector(state => selectTemplateItems(state, meals));
  const isApplied = useAppSelector(state => selectIsTemplateApplied(state, meals, date));
  const upcomingDates = listUpcomingDates(template, useAppSelector(selectToday));
  const hiddenDateCount = upcomingDates.length - MAX_DATE_BADGE_COUNT;
  const dateText = formatDate(date, 'medium');

  function applyOnDate(): void {
    const message = t('templates.applied', { name, date: dateText });
    showChangeToast(dispatch(applyTemplate(template, date)), message);
  }

  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <AppText role="heading" variant="subheading">
            {name}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {t('templates.mealCount', { count: items.length })}
            {` · ${formatKcal(sumItemNutrients(items).kcal)}`}
            <RestrictionLabels items={items} />
          </AppText>
        </Column>
        <IconButton
          icon="pencil"
          tint="action"
          label={t('templates.editNamed', { name })}
          onPress={() => navigator.navigate('TemplateEditor', { templateId: id })}
        />
      </Row>
      <Column gap="sm">
        {items.map((item, index) => (
          <Row key={index} gap="md">
            <FoodTile item={item} size={MEAL_TILE_SIZE} />
            <AppText fill>{item.name}</AppText>
          </Row>
        ))}
      </Column>
      {upcomingDates.length > 0 && (
        <Row gap="xs" wrap>
          {upcomingDates.slice(0, MAX_DATE_BADGE_COUNT).map(upcomingDate => (
            <Badge key={upcomingDate} tint="violet" label={formatDate(upcomingDate, 'medium')} />
          ))}
          {hiddenDateCount > 0 && (
            <Badge tint="neutral" label={t('moreCount', { count: hiddenDateCount })} />
          )}
        </Row>
      )}
      {items.length > 0 && (
        <ActionButtonRow
          actions={[
            {
              icon: 'calendar-multiple',
              label: t('templates.schedule'),
              onPress: () => setIsScheduling(true),
            },
            {
              variant: 'secondary',
              icon: isApplied ? 'check' : undefined,
              label: t(isApplied ? 'templates.alreadyApplied' : 'templates.apply', {
                date: dateText,
              }),
              disabled: isApplied,
              onPress: () => runAfterAllergenCheck(items, applyOnDate),
            },
          ]}
        />
      )}
      {isScheduling && <ScheduleSheet template={template} onClose={() => setIsScheduling(false)} />}
      {allergenDialog}
    </Card>
  );
}
