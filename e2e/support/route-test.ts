import type { SeededOrganisation } from '../../dev/api/organisation';
import { centre } from '../../dev/api/sample-data';
import type { Route } from '../../src/core/api.generated';
import { RouteEditor } from './route-editor';
import { test as baseTest } from './test';

export const test = baseTest.extend<{ editor: RouteEditor }>({
  editor: ({ phone, organisation }, use) =>
    use(new RouteEditor(phone, organisation)),
});

const DEGREES_PER_KILOMETRE = 180 / Math.PI / 6371;

/** Creates a morning route whose homes, "<n> North Road", lie n km north of the centre. */
export async function createNorthRoadRoute(
  organisation: SeededOrganisation,
  kilometres: number[],
): Promise<Route> {
  const passengers = await Promise.all(
    kilometres.map(distance =>
      organisation.createPassenger({
        homeAddress: `${distance} North Road`,
        homeCoordinates: {
          lat: centre.lat + distance * DEGREES_PER_KILOMETRE,
          lng: centre.lng,
        },
      }),
    ),
  );
  return organisation.createRoute(passengers);
}
