import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Coordinates, Place } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import {
  useDialogDiscardGuard,
  usePermission,
  useToast,
} from '../../../../shared/hooks';

/** An imported address has no coordinates until someone puts it on the map. */
export interface PartialPlace {
  address: string;
  coordinates?: Coordinates;
}

export interface PlacePickerOptions {
  initialValue?: PartialPlace;
  /** Where the map opens while there is no pin. */
  nearby?: Coordinates;
  onConfirm: (place: Place) => void;
}

export interface PlacePickerViewModel {
  query: string;
  address: string;
  addressError: string | undefined;
  pin: Coordinates | undefined;
  pinError: string | undefined;
  focusPoint: Coordinates | undefined;
  isLocating: boolean;
  setQuery: (query: string) => void;
  setAddress: (address: string) => void;
  setPin: (pin: Coordinates) => void;
  selectMatch: (place: Place) => void;
  selectCoordinates: (coordinates: Coordinates) => void;
  keepQueryAsAddress: () => void;
  locateDevice: () => void;
  confirmPlace: () => void;
}

export function usePlacePickerViewModel({
  initialValue = { address: '' },
  nearby,
  onConfirm,
}: PlacePickerOptions): PlacePickerViewModel {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { requestPermission } = usePermission('location');
  const { showFailure } = useToast();
  const [query, setQuery] = useState(
    initialValue.coordinates ? '' : initialValue.address,
  );
  const [address, setAddress] = useState(initialValue.address);
  const [pin, setPin] = useState(initialValue.coordinates);
  // Apart from the pin, so that the map does not move under a tap.
  const [focusPoint, setFocusPoint] = useState(initialValue.coordinates);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useDialogDiscardGuard(
    address !== initialValue.address ||
      pin?.lat !== initialValue.coordinates?.lat ||
      pin?.lng !== initialValue.coordinates?.lng,
  );

  const showMap = (): void => {
    Keyboard.dismiss();
    setQuery('');
  };

  const selectCoordinates = ({ lat, lng }: Coordinates): void => {
    setPin({ lat, lng });
    setFocusPoint({ lat, lng });
    showMap();
  };

  const locating = useMutation({
    mutationFn: async () =>
      (await requestPermission()) ? location.getCurrentPosition() : null,
    onSuccess: fix =>
      fix
        ? selectCoordinates(fix)
        : showFailure(t('address.picker.locationDenied')),
    onError: () => showFailure(t('address.picker.locationFailed')),
  });

  const trimmedAddress = address.trim();
  return {
    query,
    address,
    addressError:
      isSubmitted && !trimmedAddress
        ? t('address.picker.addressRequired')
        : undefined,
    pin,
    pinError: isSubmitted && !pin ? t('address.picker.pinRequired') : undefined,
    focusPoint: focusPoint ?? nearby,
    isLocating: locating.isPending,
    setQuery,
    setAddress,
    setPin,
    selectMatch: place => {
      // Locating a known address keeps its text, which may name a flat or an entrance.
      if (query !== address) {
        setAddress(place.address);
      }
      selectCoordinates(place);
    },
    selectCoordinates,
    keepQueryAsAddress: () => {
      setAddress(query.trim());
      // An earlier pin belongs to the earlier address.
      setPin(undefined);
      showMap();
    },
    locateDevice: locating.mutate,
    confirmPlace: () => {
      setIsSubmitted(true);
      if (pin && trimmedAddress) {
        onConfirm({ address: trimmedAddress, lat: pin.lat, lng: pin.lng });
      }
    },
  };
}
