import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  DialogCloseButton,
  FullScreenDialog,
  IconButton,
  Screen,
  SearchField,
  TextField,
} from '../../../../shared/components';
import { maxLengths } from '../../../../shared/i18n/field-rules';
import { createUseStyles, spacing } from '../../../../shared/theme';
import { formatCoordinates } from '../../coordinates';
import { PinMap } from './pin-map.component';
import {
  type PlacePickerOptions,
  usePlacePickerViewModel,
} from './place-picker.view-model';
import { SearchResults } from './search-results.component';

interface PlacePickerProps extends PlacePickerOptions {
  title: string;
  onClear?: () => void;
  /** Called when the user leaves without a choice. */
  onClose: () => void;
}

/** Open while mounted. */
export function PlacePicker(props: PlacePickerProps): ReactElement {
  return (
    <FullScreenDialog label={props.title} onClose={props.onClose}>
      <PickerContent {...props} />
    </FullScreenDialog>
  );
}

function PickerContent({
  title,
  initialValue,
  nearby,
  onConfirm,
  onClear,
  onClose,
}: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const picker = usePlacePickerViewModel({
    initialValue,
    nearby,
    onConfirm,
  });
  const isSearching = picker.query.trim() !== '';
  return (
    <Screen
      title={title}
      hasBackButton={false}
      actions={
        <>
          {onClear && (
            <IconButton
              icon="trash-outline"
              label={t('address.picker.clear')}
              onPress={onClear}
            />
          )}
          <DialogCloseButton />
        </>
      }
      footer={
        !isSearching && (
          <>
            <TextField
              label={t('address.picker.address')}
              hint={picker.pin && formatCoordinates(picker.pin)}
              error={picker.addressError}
              value={picker.address}
              onChangeText={picker.setAddress}
              maxLength={maxLengths.address}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <Button
              label={t('address.picker.confirm')}
              icon="checkmark"
              onPress={picker.confirmPlace}
            />
          </>
        )
      }
    >
      <View style={styles.searchBar}>
        <SearchField
          placeholder={t('address.picker.search')}
          value={picker.query}
          onChangeText={picker.setQuery}
        />
      </View>
      {isSearching ? (
        <SearchResults picker={picker} onLeave={onClose} />
      ) : (
        <PinMap picker={picker} />
      )}
    </Screen>
  );
}

const useStyles = createUseStyles(colors => ({
  searchBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
