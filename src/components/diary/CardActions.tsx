import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Button, type ButtonProps } from '../common/Button';
import { Row } from '../common/Layout';

/** The last row of a ListCard: text buttons, spread over its width. */
export function CardActions({ actions }: { actions: readonly ButtonProps[] }): ReactElement {
  return (
    <Row justify="space-between" wrap>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="text"
          size="small"
          icon="plus"
          fill={actions.length === 1}
          style={styles.button}
          {...action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingHorizontal: SPACING.md },
});
