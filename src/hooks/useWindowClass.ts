import { useWindowDimensions } from 'react-native';
import { breakpoint } from '../styles/metrics';

interface WindowClass {
  /** A rail or sidebar stands in place of the bottom tabs. */
  wide: boolean;
  labelledSidebar: boolean;
  twoPanes: boolean;
}

export function useWindowClass(): WindowClass {
  const { width } = useWindowDimensions();
  return {
    wide: width >= breakpoint.rail,
    labelledSidebar: width >= breakpoint.sidebar,
    twoPanes: width >= breakpoint.twoPanes,
  };
}
