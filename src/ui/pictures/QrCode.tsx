import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {qrShape} from '@/lib/qr';
import {useTheme} from '@/theme';

export function QrCode({text, label, size = 200}: {text: string; label: string; size?: number}) {
  const {colors} = useTheme();
  const {side, path} = useMemo(() => qrShape(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={1} fill={colors.white} />
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}
