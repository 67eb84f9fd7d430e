import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen, SCREEN_SCROLL_PROPS } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SaveDayButton } from '../../components/templates/SaveDayButton';
import { TemplateCard } from '../../components/templates/TemplateCard';
import { SPACING } from '../../constants/layout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';
import { selectTemplates } from '../../store/plan/planSlice';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const navigator = useNavigator();
  const { date } = useRouteParams<'Templates'>();
  const templates = useAppSelector(selectTemplates);
  return (
    <Screen
      header={<ScreenHeader title={t('templates.title')} />}
      footer={
        <Button
          fill
          icon="plus"
          label={t('templates.new')}
          onPress={() => navigator.navigate('TemplateEditor', {})}
        />
      }
    >
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        contentContainerStyle={[SCREEN_SCROLL_PROPS.contentContainerStyle, { gap: SPACING.md }]}
        data={templates}
        renderItem={({ item }) => <TemplateCard template={item} date={date} />}
        ListHeaderComponent={<SaveDayButton date={date} />}
        ListEmptyComponent={
          <EmptyState
            illustration="bento-box"
            tint="warning"
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
