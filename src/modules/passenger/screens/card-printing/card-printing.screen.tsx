import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  CardList,
  EmptyState,
  ListGroup,
  OptionRow,
  QueryScreen,
  Screen,
  SearchField,
} from '../../../../shared/components';
import {
  MAX_CARD_COUNT,
  useCardPrintingViewModel,
} from './card-printing.view-model';

export function CardPrintingScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useCardPrintingViewModel();
  const { query, matches, selectedIds, selectedCount, areAllMatchesSelected } =
    viewModel;
  const title = t('passenger.printing.title');
  if (!query.data) {
    return <QueryScreen title={title} query={query} />;
  }

  const getDisabledReason = (): string | undefined => {
    if (selectedCount > MAX_CARD_COUNT) {
      return t('passenger.printing.tooMany', { limit: MAX_CARD_COUNT });
    }
    return selectedCount === 0 ? t('passenger.printing.noneChosen') : undefined;
  };

  return (
    <Screen
      title={title}
      subtitle={t('passenger.printing.chosenCount', {
        selectedCount,
        totalCount: query.data.length,
      })}
      footer={
        <Button
          label={
            selectedCount > 0
              ? t('passenger.printing.share', { count: selectedCount })
              : t('passenger.card.share')
          }
          icon="print"
          disabledReason={getDisabledReason()}
          isLoading={viewModel.isSharing}
          onPress={viewModel.shareSelectedCards}
        />
      }
    >
      <CardList
        items={matches}
        getKey={passenger => passenger.id}
        onRefresh={query.refetch}
        header={
          <>
            <SearchField
              placeholder={t('passenger.list.search')}
              value={viewModel.searchText}
              onChangeText={viewModel.setSearchText}
            />
            {matches.length > 1 && (
              <ListGroup>
                <OptionRow
                  role="checkbox"
                  title={t('passenger.printing.chooseAll', {
                    matchCount: matches.length,
                  })}
                  isSelected={areAllMatchesSelected}
                  onPress={() =>
                    viewModel.setSelected(matches, !areAllMatchesSelected)
                  }
                />
              </ListGroup>
            )}
          </>
        }
        placeholder={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('passenger.list.noMatchTitle')}
          />
        }
        renderItem={passenger => (
          <OptionRow
            role="checkbox"
            leading={
              <Avatar
                name={passenger.name}
                photoUrl={passenger.photoUrl}
                size={44}
              />
            }
            title={passenger.name}
            subtitle={
              passenger.photoUrl ? undefined : t('passenger.printing.noPhoto')
            }
            isSelected={selectedIds.has(passenger.id)}
            onPress={() =>
              viewModel.setSelected([passenger], !selectedIds.has(passenger.id))
            }
          />
        )}
      />
    </Screen>
  );
}
