import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useActivity } from '../../hooks/useActivity';
import { layout } from '../../theme/layout';
import { PrivacyCover } from './PrivacyCover';
import { Toasts } from './Toasts';

const HeightContext = createContext(0);

export function useSurfaceHeight(): number {
  return useContext(HeightContext);
}

/** A whole window, the app's or a modal's: it hears touches, and carries the toasts and the cover. */
export function Surface({ children }: { children: ReactNode }): ReactNode {
  const noteActivity = useActivity();
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  return (
    <GestureHandlerRootView>
      <View
        style={layout.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponderCapture={() => {
          noteActivity();
          return false;
        }}
      >
        <HeightContext value={height}>
          <View style={layout.fill} collapsable={false}>
            {children}
          </View>
        </HeightContext>
        <Toasts />
        <PrivacyCover />
      </View>
    </GestureHandlerRootView>
  );
}
