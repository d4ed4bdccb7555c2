import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../../shared/components';
import { maxLengths } from '../../../../shared/i18n/field-rules';
import { useOrganisation } from '../../../user';
import {
  convertToDraft,
  convertToRequest,
  createEmptyDraft,
  createReturnDraft,
  type RouteDraft,
} from '../../domain/route-draft';
import { useRoutes } from '../../route.queries';

interface DraftSource {
  routeId?: string;
  outboundRouteId?: string;
}

export interface DraftState {
  draft: RouteDraft;
  hasChanges: boolean;
  updateDraft: (changes: Partial<RouteDraft>) => void;
  discardChanges: () => void;
}

type DraftResult =
  | ({ status: 'ready' } & DraftState)
  | { status: 'loading'; query: QueryState }
  | { status: 'centreMissing' | 'notFound' };

const serialiseDraft = (draft: RouteDraft): string =>
  JSON.stringify(convertToRequest(draft));

/** The draft follows the server until the first edit. From then on, no refetch touches it. */
export function useRouteDraft({
  routeId,
  outboundRouteId,
}: DraftSource): DraftResult {
  const { t } = useTranslation();
  const routes = useRoutes();
  const organisation = useOrganisation();
  const [edits, setEdits] = useState<{ base: RouteDraft; draft: RouteDraft }>();
  const sourceId = routeId ?? outboundRouteId;
  const source = routes.data?.find(route => route.id === sourceId);

  const initialDraft = useMemo(() => {
    if (!sourceId) {
      const { centre, name = '' } = organisation.data ?? {};
      return centre && createEmptyDraft(centre, name);
    }
    if (source && outboundRouteId) {
      const name = t('route.returnName', { name: source.name });
      return createReturnDraft(source, name.slice(0, maxLengths.name));
    }
    return source && convertToDraft(source);
  }, [sourceId, source, outboundRouteId, organisation.data, t]);

  const updateDraft = useCallback(
    (changes: Partial<RouteDraft>) =>
      setEdits(current => {
        const base = current?.base ?? initialDraft;
        return (
          base && { base, draft: { ...(current?.draft ?? base), ...changes } }
        );
      }),
    [initialDraft],
  );

  const draft = edits?.draft ?? initialDraft;
  if (!draft) {
    const query = sourceId ? routes : organisation;
    return query.data
      ? { status: sourceId ? 'notFound' : 'centreMissing' }
      : { status: 'loading', query };
  }
  const isEdited =
    !!edits && serialiseDraft(edits.base) !== serialiseDraft(draft);
  return {
    status: 'ready',
    draft,
    hasChanges: isEdited || !!outboundRouteId,
    updateDraft,
    discardChanges: () => setEdits(undefined),
  };
}
