const EmptyScreen = (): null => null;
export const StatusScreen = EmptyScreen;
export const NoticesScreen = EmptyScreen;
export const useUnreadNoticeCount = (): number => 0;
