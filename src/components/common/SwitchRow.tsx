import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'onPress' | 'aria-label'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const toggleSwitch = useAsyncAction(() => onChange(!isOn));
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={toggleSwitch}
          trackColor={{ false: colors.outline, true: colors.calories }}
          thumbColor={colors.onFill}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
