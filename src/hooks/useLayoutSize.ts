import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, and the `onLayout` handler that measures it. */
export function useLayoutSize(
  initialSize: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A view on a hidden screen reports a width of 0.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
