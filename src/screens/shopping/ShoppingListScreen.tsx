import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { AisleList } from '../../components/shopping/AisleList';
import { ShareListButton } from '../../components/shopping/ShareListButton';
import { useItemEditor } from '../../hooks/shopping/useItemEditor';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRouteParams } from '../../hooks/useNavigator';
import { selectShoppingList } from '../../store/shopping/shoppingSelectors';

export function ShoppingListScreen(): ReactElement {
  const { t } = useTranslation('shopping');
  const { weekStart } = useRouteParams<'ShoppingList'>();
  const list = useAppSelector(state => selectShoppingList(state, weekStart));
  const editor = useItemEditor(weekStart);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          trailing={list.sections.length > 0 && <ShareListButton weekStart={weekStart} />}
        />
      }
      footer={
        <Button
          fill
          variant="secondary"
          icon="plus"
          label={t('item.add')}
          onPress={editor.startAdding}
        />
      }
    >
      <AisleList weekStart={weekStart} list={list} onEdit={editor.startEditing} />
      {editor.sheet}
    </Screen>
  );
}
