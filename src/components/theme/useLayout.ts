import { useWindowDimensions } from 'react-native';

/** Follows the window, not the device, so that rotation and split screens are covered. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: width >= 700,
    /** Wide enough to give the tabs a rail at the side and still fit two panes. */
    isWide: width >= 840,
    columns: width >= 1150 ? 3 : width >= 700 ? 2 : 1,
  };
}
