import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ErrorBanner,
  ListGroup,
  ListRow,
  ScrollBody,
  Skeleton,
} from '../../../../shared/components';
import { useAddressSearch } from '../../address.queries';
import { formatCoordinates, parseCoordinates } from '../../coordinates';
import type { PlacePickerViewModel } from './place-picker.view-model';

interface SearchResultsProps {
  picker: PlacePickerViewModel;
  /** Called before another screen opens. */
  onLeave: () => void;
}

export function SearchResults(props: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { query, selectCoordinates } = props.picker;
  const parsed = parseCoordinates(query);
  return (
    <ScrollBody>
      {parsed.kind === 'valid' && (
        <ListGroup>
          <ListRow
            icon="navigate-outline"
            title={t('address.search.useCoordinates')}
            subtitle={formatCoordinates(parsed.coordinates)}
            onPress={() => selectCoordinates(parsed.coordinates)}
          />
        </ListGroup>
      )}
      {parsed.kind === 'outOfRange' && (
        <Banner tone="danger" message={t('address.search.outOfRange')} />
      )}
      {parsed.kind === 'notCoordinates' && <AddressMatches {...props} />}
    </ScrollBody>
  );
}

function AddressMatches({ picker, onLeave }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = picker.query.trim();
  const search = useAddressSearch(query);
  const openImport = (): void => {
    onLeave();
    navigation.navigate('AddressImport');
  };
  return (
    <>
      <ErrorBanner error={search.error} />
      <ListGroup>
        {search.data?.map((place, index) => (
          <ListRow
            key={index}
            icon="location-outline"
            title={place.address}
            trailing={null}
            onPress={() => picker.selectMatch(place)}
          />
        ))}
        <ListRow
          icon="map-outline"
          color="primary"
          title={t('address.search.putOnMap')}
          subtitle={query}
          onPress={picker.keepQueryAsAddress}
        />
      </ListGroup>
      {search.isPending && <Skeleton />}
      {search.data?.length === 0 && (
        <>
          <Banner
            title={t('address.search.noMatchTitle')}
            message={t('address.search.noMatchMessage')}
          />
          <Button
            label={t('address.import.title')}
            icon="cloud-upload-outline"
            variant="text"
            isCompact
            onPress={openImport}
          />
        </>
      )}
    </>
  );
}
