import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon.component';
import { ListRow } from './list-row.component';
import { Sheet } from './sheet.component';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ isDestructive, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            color={isDestructive ? 'danger' : undefined}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
