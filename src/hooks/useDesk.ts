import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme/tokens';

/** Whether the window is wide enough for the side rail. */
export function useDesk(): boolean {
  return useWindowDimensions().width >= sizes.desk;
}
