import type { StackScreens } from '../../navigation/route-params';
import { RouteEditorScreen } from './screens/route-editor/route-editor.screen';

export type RouteParamList = {
  /** Edits `routeId`, drafts the return of `outboundRouteId`, or starts an empty route. */
  RouteEditor: { routeId?: string; outboundRouteId?: string } | undefined;
};

export const routeScreens: StackScreens<RouteParamList> = {
  RouteEditor: RouteEditorScreen,
};
