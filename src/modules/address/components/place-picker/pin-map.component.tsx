import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../../platform/platform.context';
import { Banner, Button, Marker } from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';
import type { PlacePickerViewModel } from './place-picker.view-model';

export function PinMap({
  picker,
}: {
  picker: PlacePickerViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { Map } = usePlatform();
  const { pin, pinError, focusPoint } = picker;
  const markers = pin
    ? [
        {
          key: 'pin',
          coordinates: pin,
          icon: <Marker content="location" size={40} />,
          accessibilityLabel: t('address.picker.pin'),
        },
      ]
    : [];
  return (
    <View style={styles.container}>
      <Map
        markers={markers}
        focusPoints={focusPoint ? [focusPoint] : []}
        isInteractive
        onPress={picker.setPin}
      />
      {!pin && (
        <View pointerEvents="none" style={styles.instruction}>
          <Banner
            tone={pinError ? 'danger' : 'primary'}
            message={pinError ?? t('address.picker.instruction')}
          />
        </View>
      )}
      <Button
        label={t('address.picker.locate')}
        icon="locate"
        variant="outline"
        isCompact
        isLoading={picker.isLocating}
        onPress={picker.locateDevice}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  instruction: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
  },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
