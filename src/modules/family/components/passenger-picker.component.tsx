import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FamilyPassenger } from '../../../core/api.generated';
import { Avatar, Icon, ListGroup, ListRow } from '../../../shared/components';
import { describeStatus } from '../ride-text';

interface PassengerPickerProps {
  passengers: FamilyPassenger[];
  selectedId: string;
  centreName: string;
  onSelect: (passengerId: string) => void;
}

/** Shows every passenger's sentence, so that news about one is never hidden behind another. */
export function PassengerPicker({
  passengers,
  selectedId,
  centreName,
  onSelect,
}: PassengerPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      <ListGroup>
        {passengers.map(passenger => {
          const isSelected = passenger.id === selectedId;
          return (
            <ListRow
              key={passenger.id}
              role="radio"
              aria-checked={isSelected}
              leading={
                <Avatar
                  name={passenger.name}
                  photoUrl={passenger.photoUrl}
                  size={40}
                />
              }
              title={passenger.name}
              subtitle={describeStatus(passenger, centreName, t)}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={isSelected ? 'primary' : 'textMuted'}
                />
              }
              onPress={() => onSelect(passenger.id)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
