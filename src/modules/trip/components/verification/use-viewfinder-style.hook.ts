import { useWindowDimensions, type ViewStyle } from 'react-native';

const MAX_WINDOW_FRACTION = 0.28;

/** Keeps the result and its button in view together with the camera on a short screen. */
export function useViewfinderStyle(): ViewStyle {
  return { maxHeight: useWindowDimensions().height * MAX_WINDOW_FRACTION };
}
