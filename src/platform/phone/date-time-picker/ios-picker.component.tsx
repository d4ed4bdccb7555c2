import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components';
import { createUseStyles, spacing, useColors } from '../../../shared/theme';
import type { DateTimePickerProps } from '../../date-time-picker';
import { toPickerDate, toWallClockValue } from './wall-clock';

/** iOS has no picker dialog. A `Modal`, unlike a `Sheet`, leaves the wheels their vertical drags. */
export function IosDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} onPress={onCancel} style={styles.scrim} />
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          accentColor={colors.primary}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          style={styles.picker}
        />
        <Button
          label={t('common.done')}
          onPress={() => onConfirm(toWallClockValue(mode, date))}
        />
        <Button
          label={t('common.cancel')}
          variant="outline"
          onPress={onCancel}
        />
      </View>
    </Modal>
  );
}

const useStyles = createUseStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.viewfinderControl },
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
}));
