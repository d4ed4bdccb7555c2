import type { ApiClient } from '../../core/api-client';
import type { Route, RouteList } from '../../core/api.generated';

export async function listRoutes(api: ApiClient): Promise<Route[]> {
  return (await api.get<RouteList>('/routes')).data.items;
}
