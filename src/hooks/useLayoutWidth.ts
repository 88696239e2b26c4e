import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that gets the handler; 0 until it has been laid out. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
