export { useRoutes } from './route.queries';
export type RouteParamList = { RouteEditor: { routeId?: string } | undefined };
const EmptyScreen = (): null => null;
export const routeScreens = { RouteEditor: EmptyScreen };
export const RoutesScreen = EmptyScreen;
