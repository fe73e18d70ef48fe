import { createContext, useContext, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { type } from '../../theme/tokens';
import { Text } from './Text';

const LARGE_SCALE = 1.4;

const LargeTextContext = createContext(false);

/** True when text is so large that rows should stack and give up their icons. */
export function useLargeText(): boolean {
  return useContext(LargeTextContext);
}

/** Measures a line of text, which follows the reader's setting as it changes. */
export function TextSize({ children }: { children: ReactNode }): ReactNode {
  const [scale, setScale] = useState(PixelRatio.getFontScale());
  return (
    <LargeTextContext value={scale >= LARGE_SCALE}>
      <View
        aria-hidden
        style={styles.gauge}
        onLayout={({ nativeEvent }) =>
          setScale(nativeEvent.layout.height / type.body.lineHeight)
        }
      >
        <Text>{'\u00a0'}</Text>
      </View>
      {children}
    </LargeTextContext>
  );
}

const styles = StyleSheet.create({ gauge: { position: 'absolute' } });
