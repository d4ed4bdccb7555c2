import type { ReactElement } from 'react';
import {
  QueryPlaceholder,
  type QueryState,
} from './query-placeholder.component';
import { Screen } from './screen.component';
import { ScrollBody } from './scroll-body.component';

/** Stands in for a whole screen until its query has data. */
export function QueryScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState;
}): ReactElement {
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </Screen>
  );
}
