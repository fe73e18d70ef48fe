import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useActivity } from '../../hooks/session/useActivity';
import { layout } from '../../theme/layout';
import { PrivacyCover } from './PrivacyCover';
import { Toasts } from './Toasts';

interface Size {
  width: number;
  height: number;
}

const SizeContext = createContext<Size>({ width: 0, height: 0 });

export function useSurfaceSize(): Size {
  return useContext(SizeContext);
}

/** A whole window, the app's or a modal's: it hears touches, and carries the toasts and the cover. */
export function Surface({ children }: { children: ReactNode }): ReactNode {
  const noteActivity = useActivity();
  const [size, setSize] = useState<Size>(useSafeAreaFrame());
  return (
    <GestureHandlerRootView>
      <View
        style={layout.fill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponderCapture={() => {
          noteActivity();
          return false;
        }}
      >
        <SizeContext value={size}>
          <View style={layout.fill} collapsable={false}>
            {children}
          </View>
        </SizeContext>
        <Toasts />
        <PrivacyCover />
      </View>
    </GestureHandlerRootView>
  );
}
