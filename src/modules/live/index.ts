export const LiveUpdates = (): null => null;
