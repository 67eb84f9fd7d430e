import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { LoggableFood } from '../../domain/food/loggableFood';
import { useAuthoredFoodActions } from '../../hooks/logFood/useAuthoredFoodActions';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

interface AuthoredFoodActionsProps {
  food: LoggableFood;
  target: LogTarget;
  /** Called before either action runs. */
  onAction: () => void;
}

/** Edit and Delete for a custom food or a user recipe; nothing for any other food. */
export function AuthoredFoodActions({
  food,
  target,
  onAction,
}: AuthoredFoodActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const actions = useAuthoredFoodActions(food, target);
  if (!actions) {
    return null;
  }

  function runAction(action: () => void): void {
    onAction();
    action();
  }

  return (
    <Row gap="sm" wrap>
      <Button
        fill
        size="small"
        variant="text"
        icon="pencil-outline"
        label={actions.editLabel}
        onPress={() => runAction(actions.openEditor)}
      />
      <Button
        fill
        size="small"
        variant="dangerText"
        icon="trash-can-outline"
        label={t('actions.delete')}
        onPress={() => runAction(actions.deleteFood)}
      />
    </Row>
  );
}
