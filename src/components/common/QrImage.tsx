import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { QrCode } from '@galet/contract/api';
import { colors, sizes } from '../../theme/tokens';

export function QrImage({
  code,
  label,
}: {
  code: QrCode;
  label: string;
}): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.square}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={code.path} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignSelf: 'center',
    width: sizes.qrCode,
    height: sizes.qrCode,
    backgroundColor: colors.card,
  },
});
