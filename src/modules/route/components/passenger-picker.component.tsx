import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../core/api.generated';
import {
  Avatar,
  Button,
  CardList,
  DialogCloseButton,
  EmptyState,
  FullScreenDialog,
  OptionRow,
  QueryPlaceholder,
  Screen,
  SearchField,
} from '../../../shared/components';
import type { DraftStop } from '../domain/draft-stops';
import type { RouteDraft } from '../domain/route-draft';
import { usePassengerPickerViewModel } from './passenger-picker.view-model';

interface PassengerPickerProps {
  draft: RouteDraft;
  /** The stop whose passengers are chosen. Without it, the choice is whose homes to add. */
  stop?: DraftStop;
  onConfirm: (passengers: Passenger[]) => void;
  onClose: () => void;
}

export function PassengerPicker(props: PassengerPickerProps): ReactElement {
  const { t } = useTranslation();
  const title = t(props.stop ? 'route.picker.stopTitle' : 'route.source.homes');
  return (
    <FullScreenDialog label={title} onClose={props.onClose}>
      <PickerContent {...props} title={title} />
    </FullScreenDialog>
  );
}

function PickerContent({
  title,
  draft,
  stop,
  onConfirm,
  onClose,
}: PassengerPickerProps & { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const picker = usePassengerPickerViewModel(draft, stop);
  const { passengers, matches, selection, query } = picker;
  const hasCandidates = matches.length > 0 || query !== '';
  const addLabel =
    selection.length > 0
      ? t('route.picker.add', { count: selection.length })
      : t('common.add');
  const openPassengerForm = (): void => {
    onClose();
    navigation.navigate('PassengerForm');
  };
  return (
    <Screen
      title={title}
      subtitle={stop?.label ?? t('route.picker.homesHint')}
      hasBackButton={false}
      actions={<DialogCloseButton />}
      footer={
        hasCandidates && (
          <Button
            label={stop ? t('common.done') : addLabel}
            disabledReason={
              !stop && selection.length === 0
                ? t('route.picker.chooseFirst')
                : undefined
            }
            onPress={() => onConfirm(selection)}
          />
        )
      }
    >
      <CardList
        items={matches}
        getKey={passenger => passenger.id}
        renderItem={passenger => (
          <OptionRow
            role="checkbox"
            title={passenger.name}
            subtitle={picker.describePassenger(passenger)}
            leading={
              <Avatar
                name={passenger.name}
                photoUrl={passenger.photoUrl}
                size={44}
              />
            }
            isSelected={selection.includes(passenger)}
            onPress={() => picker.togglePassenger(passenger)}
          />
        )}
        header={
          hasCandidates && (
            <SearchField
              placeholder={t('route.picker.search')}
              value={query}
              onChangeText={picker.setQuery}
            />
          )
        }
        placeholder={
          passengers.data ? (
            <EmptyState
              icon="people"
              tone="neutral"
              title={picker.emptyTitle}
              action={
                hasCandidates
                  ? undefined
                  : {
                      label: t('passenger.form.newTitle'),
                      icon: 'add',
                      onPress: openPassengerForm,
                    }
              }
            />
          ) : (
            <QueryPlaceholder query={passengers} />
          )
        }
        onRefresh={passengers.refetch}
      />
    </Screen>
  );
}
