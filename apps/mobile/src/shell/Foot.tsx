import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** How much of the screen's foot the tabs and the countdown take: none while a screen covers them. */
export const useFootHeight = create<number>(() => 0);

/** Measures them, so that they needn't redraw each time that a screen opens. */
export function Foot({ children }: { children: ReactNode }): ReactElement {
  const inSight = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => useFootHeight.setState(inSight ? height : 0), [height, inSight]);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}
