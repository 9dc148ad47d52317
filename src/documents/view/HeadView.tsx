import {Image} from 'expo-image';
import {View} from 'react-native';
import {QrCode, useHasRoom} from '@/ui';
import {pictureUri, type Section} from '../model';
import {usePen, Words} from './Words';

const CODE_SIZE = {screen: 84, thermal: 217};

export function HeadView({section, onLogoDrawn}: {section: Section; onLogoDrawn?(): void}) {
  const {styles, thermal} = usePen();
  const {letterhead, title, number, lines, stamp, code} = section;
  const stacked = !useHasRoom() || thermal;
  const band = stacked ? styles.stacked : styles.beside;
  const words = stacked ? styles.across : styles.fill;
  const aligned = thermal && styles.centred;
  const small = (texts: string[]) =>
    texts.map((text, at) => <Words key={at} cell={text} style={[styles.small, aligned]} />);

  return (
    <>
      {letterhead && (
        <View style={band}>
          {letterhead.logo && (
            <Image
              accessibilityLabel=""
              source={pictureUri(letterhead.logo)}
              style={styles.logo}
              contentFit="contain"
              cachePolicy="none"
              onDisplay={onLogoDrawn}
              onError={onLogoDrawn}
            />
          )}
          <View style={words}>
            <Words cell={letterhead.name} style={[styles.shopName, aligned]} />
            {small(letterhead.lines)}
          </View>
        </View>
      )}
      <View style={[band, letterhead && styles.ruled]}>
        <View style={words}>
          <Words cell={title} style={[styles.subject, aligned]} />
          <Words cell={number} style={[styles.serial, aligned]} />
          {small(lines)}
        </View>
        {code !== undefined && (
          <QrCode text={code} label={`QR ${code}`} size={thermal ? CODE_SIZE.thermal : CODE_SIZE.screen} />
        )}
      </View>
      {stamp !== undefined && (
        <View style={styles.stamp}>
          <Words cell={stamp} style={[styles.stampText, styles.centred]} />
        </View>
      )}
    </>
  );
}
