import {Image} from 'expo-image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '@/theme';
import {Avatar, Icon, PhotoZoom, Tap, toast} from '@/ui';
import {usePhoto} from './usePhoto';

interface Props {
  photoKey: string | null;
  /** What it shows, such as "Gold chain". */
  label: string;
  size?: number;
}

/** A thumbnail that opens on the whole screen. Draws nothing without a key, or when the server refuses the photo. */
export function Photo({photoKey, label, size = 56}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {state, uri} = usePhoto(photoKey);
  const [open, setOpen] = useState(false);
  const frame = [styles.frame, {width: size, height: size}];
  if (state === 'missing') {
    return (
      <Tap aria-label={t('photos.notHereOf', {label})} onPress={() => toast.info(t('photos.notHere'))} style={frame}>
        <Icon name="cloud-clock-outline" color="muted" />
      </Tap>
    );
  }
  if (!uri) {
    return state === 'loading' && <View style={frame} />;
  }
  return (
    <>
      <Tap aria-label={t('photos.view', {label})} onPress={() => setOpen(true)} style={frame}>
        <Image
          source={{uri}}
          recyclingKey={photoKey}
          cachePolicy="none"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      </Tap>
      {open && <PhotoZoom uri={uri} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

interface PortraitProps {
  name: string;
  photoKey?: string | null;
  size?: number;
}

function Face({photoKey, ...avatar}: PortraitProps) {
  return <Avatar {...avatar} uri={usePhoto(photoKey).uri} />;
}

/** A customer's face, or their initials. Most have no photo, and a row of theirs then watches none. */
export function Portrait({photoKey, ...avatar}: PortraitProps) {
  return photoKey ? <Face {...avatar} photoKey={photoKey} /> : <Avatar {...avatar} />;
}

const useStyles = themedStyles(({colors, radius}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
