import type { ReactNode } from 'react';
export type TripParamList = { Today: undefined };
const EmptyScreen = (): null => null;
export const tripScreens = { Today: EmptyScreen };
export const DriverProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => children;
/** The number of the signed-in user's writes that the server does not have yet. */
export const useUnsentWriteCount = (): number => 0;
