export { type DispatchParamList, dispatchScreens } from './dispatch.routes';
export { BoardScreen } from './screens/board/board.screen';
