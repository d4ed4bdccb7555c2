export { useRoutes } from './route.queries';
export { type RouteParamList, routeScreens } from './route.routes';
export { RoutesScreen } from './screens/routes/routes.screen';
