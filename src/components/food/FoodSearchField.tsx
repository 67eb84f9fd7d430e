import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';

interface FoodSearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** The field fixed above a list of foods. It takes the focus at mount. */
export function FoodSearchField(fieldProps: FoodSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText } = fieldProps;
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        icon="magnify"
        {...fieldProps}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              tone="outline"
              label={t('actions.clear')}
              onPress={() => onChangeText('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
