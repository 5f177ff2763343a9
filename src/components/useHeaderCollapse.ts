import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { HEADER_OVERLAP } from './Header';

interface HeaderCollapse {
  isCollapsed: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For a new scroll view, which starts at the top without a scroll event. */
  expandHeader: () => void;
}

/** Pass `onScroll` to a scroll view or list, and `isCollapsed` to `Header` or `NavigationBar`. */
export function useHeaderCollapse(thresholdOffset: number = HEADER_OVERLAP): HeaderCollapse {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const onScroll = useCallback<HeaderCollapse['onScroll']>(
    (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > thresholdOffset),
    [thresholdOffset],
  );
  const expandHeader = useCallback(() => setIsCollapsed(false), []);
  return { isCollapsed, onScroll, expandHeader };
}
