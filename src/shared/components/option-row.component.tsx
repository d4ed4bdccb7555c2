import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '../theme';
import { Icon, type IconName } from './icon.component';
import { ListRow, type ListRowProps } from './list-row.component';

type RowContent = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'>;

interface OptionRowProps extends RowContent {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

const markIcons: Record<
  OptionRowProps['role'],
  { on: IconName; off: IconName }
> = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

export function OptionRow({
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  const { on, off } = markIcons[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? on : off}
          size={24}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      }
    />
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isOn}
            thumbColor={colors.onViewfinder}
            trackColor={{ true: colors.primary, false: colors.borderStrong }}
          />
        </View>
      }
    />
  );
}
