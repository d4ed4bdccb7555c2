import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Passenger } from '../../../../core/api.generated';
import { filterByQuery } from '../../../../shared/domain/search';
import { usePassengers } from '../../passenger.queries';
import { useShareCards } from '../../use-share-cards.hook';

/** The API's limit for one PDF. */
export const MAX_CARD_COUNT = 1000;

interface CardPrintingViewModel {
  query: UseQueryResult<Passenger[]>;
  matches: Passenger[];
  searchText: string;
  selectedIds: ReadonlySet<string>;
  selectedCount: number;
  areAllMatchesSelected: boolean;
  isSharing: boolean;
  setSearchText: (text: string) => void;
  setSelected: (passengers: Passenger[], isSelected: boolean) => void;
  shareSelectedCards: () => void;
}

export function useCardPrintingViewModel(): CardPrintingViewModel {
  const query = usePassengers();
  const { shareCards, isSharing } = useShareCards();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const matches = useMemo(
    () => filterByQuery(query.data ?? [], searchText, ({ name }) => name),
    [query.data, searchText],
  );
  const selected = query.data?.filter(({ id }) => selectedIds.has(id)) ?? [];

  const setSelected = (passengers: Passenger[], isSelected: boolean): void =>
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      for (const { id } of passengers) {
        if (isSelected) {
          nextIds.add(id);
        } else {
          nextIds.delete(id);
        }
      }
      return nextIds;
    });

  return {
    query,
    matches,
    searchText,
    selectedIds,
    selectedCount: selected.length,
    areAllMatchesSelected: matches.every(({ id }) => selectedIds.has(id)),
    isSharing,
    setSearchText,
    setSelected,
    shareSelectedCards: () => shareCards(selected),
  };
}
