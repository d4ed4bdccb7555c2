import { useDeferredValue, useMemo, useState } from 'react';
import {
  getPathMetres,
  optimiseStopOrder,
  shortenStopOrder,
} from '../../../../shared/domain/stop-order';
import type { DraftStop } from '../../domain/draft-stops';
import { listStops, type RouteDraft } from '../../domain/route-draft';
import type { DraftState } from './use-route-draft.hook';

/** A smaller difference would show as "0.0 km". */
export const MIN_VISIBLE_METRES = 50;

export interface OptimisationResult {
  isReordered: boolean;
  /** Negative where nearest neighbour is longer than the order before it. */
  savedMetres: number;
  undoReordering: () => void;
}

interface Optimisation {
  optimiseOrder: () => void;
  /** Present from Optimise until the next change to the stops. */
  result?: OptimisationResult;
  shorterOffer?: { savedMetres: number; acceptOffer: () => void };
}

interface Reordering {
  before: RouteDraft;
  after: RouteDraft;
  isShortened: boolean;
}

const measureDraft = (draft: RouteDraft): number =>
  getPathMetres(listStops(draft));

function reorderDraft(
  draft: RouteDraft,
  orderStops: typeof optimiseStopOrder<DraftStop>,
): RouteDraft {
  const stops = orderStops(listStops(draft), draft.type);
  return { ...draft, homeStops: stops.filter(stop => stop !== draft.centre) };
}

/** Starts from the better of the two orders, so that the result never loses to the user's own. */
function findShorterDraft({ before, after }: Reordering): RouteDraft {
  const start = measureDraft(before) < measureDraft(after) ? before : after;
  return reorderDraft(start, shortenStopOrder);
}

export function useOptimisation({
  draft,
  updateDraft,
}: DraftState): Optimisation {
  const [reordering, setReordering] = useState<Reordering>();
  // Deferred, so that the optimised order is drawn before the search runs.
  const deferredReordering = useDeferredValue(reordering);
  const shorterDraft = useMemo(
    () =>
      deferredReordering &&
      !deferredReordering.isShortened &&
      findShorterDraft(deferredReordering),
    [deferredReordering],
  );

  const applyReordering = (next: Reordering): void => {
    setReordering(next);
    updateDraft({ homeStops: next.after.homeStops });
  };
  const isCurrent =
    reordering?.after.homeStops === draft.homeStops &&
    reordering.after.type === draft.type;
  // A second press keeps the order that Undo restores.
  const before = isCurrent ? reordering.before : draft;
  const optimiseOrder = (): void =>
    applyReordering({
      before,
      after: reorderDraft(before, optimiseStopOrder),
      isShortened: false,
    });
  if (!isCurrent) {
    return { optimiseOrder };
  }

  const metres = measureDraft(draft);
  const result = {
    isReordered: before.homeStops.some(
      (stop, index) => stop !== draft.homeStops[index],
    ),
    savedMetres: measureDraft(before) - metres,
    undoReordering: () => updateDraft({ homeStops: before.homeStops }),
  };
  if (!shorterDraft || deferredReordering !== reordering) {
    return { optimiseOrder, result };
  }
  const offer = {
    savedMetres: metres - measureDraft(shorterDraft),
    acceptOffer: () =>
      applyReordering({ before, after: shorterDraft, isShortened: true }),
  };
  const isSavingVisible = offer.savedMetres >= MIN_VISIBLE_METRES;
  return {
    optimiseOrder,
    result,
    shorterOffer: isSavingVisible ? offer : undefined,
  };
}
