import type {
  PlaceList,
  Route,
  RouteCreation,
  RouteUpdate,
} from '../../src/core/api.generated';
import {
  defineOperation,
  findById,
  insertOnce,
  Refusal,
  type Call,
} from './operation';

function buildRoute({ state, body }: Call<RouteCreation>, id: string): Route {
  const stops = body.stops.map((stop, order) => ({
    id: crypto.randomUUID(),
    plannedOffsetMinutes: 0,
    ...stop,
    order,
  }));
  const centreStop = stops.find(stop => stop.kind === 'centre');
  if (!centreStop) {
    throw new Refusal('invalid_route', { field: 'stops' });
  }
  return {
    id,
    orgId: state.organisation.id,
    name: body.name,
    type: body.type,
    schedule: body.schedule,
    centreStopId: centreStop.id,
    stops,
    updatedAt: new Date().toISOString(),
  };
}

function createRoute(call: Call<RouteCreation>): Route {
  const id = call.body.id ?? crypto.randomUUID();
  return insertOnce(call.state.routes, buildRoute(call, id));
}

function replaceRoute(call: Call<RouteUpdate>): Route {
  const route = findById(call.state.routes, call.id);
  if (route.updatedAt !== call.body.updatedAt) {
    throw new Refusal('stale_route');
  }
  // A fake clock may not have advanced since the last save.
  const updatedAt = new Date(
    Math.max(Date.now(), Date.parse(route.updatedAt) + 1),
  ).toISOString();
  return Object.assign(route, buildRoute(call, route.id), { updatedAt });
}

function deleteRoute({ state, id }: Call): void {
  state.routes.splice(state.routes.indexOf(findById(state.routes, id)), 1);
}

function searchAddresses({ state, query }: Call): PlaceList {
  const text = (query.get('query') ?? '').toLowerCase();
  const items = state.passengers
    .filter(({ homeAddress }) => homeAddress.toLowerCase().includes(text))
    .flatMap(({ homeAddress, homeCoordinates }) =>
      homeCoordinates ? [{ address: homeAddress, ...homeCoordinates }] : [],
    );
  return { items };
}

export const routeOperations = [
  defineOperation('GET /routes', ['coordinator'], ({ state }) => ({
    items: state.routes,
  })),
  defineOperation('POST /routes', ['coordinator'], createRoute, 201),
  defineOperation('GET /routes/*', ['coordinator'], ({ state, id }) =>
    findById(state.routes, id),
  ),
  defineOperation('PUT /routes/*', ['coordinator'], replaceRoute),
  defineOperation('DELETE /routes/*', ['coordinator'], deleteRoute, 204),
  defineOperation('GET /addresses', ['coordinator'], searchAddresses),
];
