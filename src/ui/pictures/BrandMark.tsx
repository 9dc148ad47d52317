import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '@/theme';
import {Text} from '../basics/Text';
import {Gradient} from '../layout/Gradient';
import {Inline} from '../layout/Stack';

export function BrandMark({size = 44, named = true}: {size?: number; named?: boolean}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Inline gap="md">
      <View aria-hidden>
        <Gradient style={{padding: size * 0.16, borderRadius: size * 0.28}}>
          <Svg width={size * 0.68} height={size * 0.68} viewBox="0 0 64 64">
            <Path fill={colors.onAccent} d="M26 4h12l6 7-12 11-12-11z" />
            <Circle cx={32} cy={41.5} r={15.75} fill="none" stroke={colors.onAccent} strokeWidth={5.5} />
          </Svg>
        </Gradient>
      </View>
      {named && (
        <Text variant="figure" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      )}
    </Inline>
  );
}
