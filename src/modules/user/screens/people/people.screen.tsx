import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  Avatar,
  Button,
  CardList,
  EmptyState,
  FilterChips,
  ListRow,
  QueryPlaceholder,
  Screen,
  SearchField,
  StaleBanner,
} from '../../../../shared/components';
import { ROLES } from '../../roles';
import { type RoleFilter, usePeopleViewModel } from './people.view-model';

const ROLE_FILTERS: RoleFilter[] = ['all', ...ROLES];

export function PeopleScreen({
  navigation,
}: ScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const viewModel = usePeopleViewModel();
  const { query, roleFilter } = viewModel;
  const isLoaded = query.data !== undefined;
  return (
    <Screen
      title={t('user.people.title')}
      footer={
        <Button
          label={t('user.people.invite')}
          icon="person-add"
          onPress={() =>
            navigation.navigate('PersonForm', {
              role: roleFilter === 'all' ? undefined : roleFilter,
            })
          }
        />
      }
    >
      <CardList
        items={viewModel.people}
        getKey={person => person.id}
        onRefresh={query.refetch}
        header={
          isLoaded && (
            <>
              <StaleBanner query={query} />
              <SearchField
                placeholder={t('user.people.search')}
                value={viewModel.searchText}
                onChangeText={viewModel.setSearchText}
              />
              <FilterChips
                choices={ROLE_FILTERS.map(value => ({
                  value,
                  label: `${t(`user.people.filter.${value}`)} ${viewModel.countPeople(value)}`,
                }))}
                value={roleFilter}
                onChange={viewModel.setRoleFilter}
              />
            </>
          )
        }
        placeholder={
          isLoaded ? (
            <EmptyState
              icon="people"
              title={t('user.people.emptyTitle')}
              message={t('user.people.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        renderItem={person => (
          <ListRow
            leading={<Avatar name={person.displayName} size={44} />}
            title={person.displayName}
            color={person.active ? undefined : 'textMuted'}
            subtitle={`${person.active ? t(`common.role.${person.role}`) : t('user.people.deactivated')}\n${person.email}`}
            onPress={() =>
              navigation.navigate('PersonForm', { userId: person.id })
            }
          />
        )}
      />
    </Screen>
  );
}
