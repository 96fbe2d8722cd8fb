import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, which until it is measured is taken to be that on a small phone. */
export function useSize() {
  const [size, setSize] = useState<Size>({ width: 288, height: 280 });
  return { size, onLayout: ({ nativeEvent }: LayoutChangeEvent) => setSize(nativeEvent.layout) };
}
