import type { ApiClient } from '../../core/api-client';
import type {
  Route,
  RouteCreation,
  RouteList,
  RouteUpdate,
} from '../../core/api.generated';

export async function listRoutes(api: ApiClient): Promise<Route[]> {
  return (await api.get<RouteList>('/routes')).data.items;
}

export async function getRoute(
  api: ApiClient,
  routeId: string,
): Promise<Route> {
  return (await api.get<Route>(`/routes/${routeId}`)).data;
}

export async function createRoute(
  api: ApiClient,
  creation: RouteCreation,
): Promise<Route> {
  return (await api.post<Route>('/routes', creation)).data;
}

export async function replaceRoute(
  api: ApiClient,
  routeId: string,
  update: RouteUpdate,
): Promise<Route> {
  return (await api.put<Route>(`/routes/${routeId}`, update)).data;
}

export async function deleteRoute(
  api: ApiClient,
  routeId: string,
): Promise<void> {
  await api.delete(`/routes/${routeId}`);
}
