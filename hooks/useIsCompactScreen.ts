import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** True on phones too short for the full spacing. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
