import {useIsFocused} from '@react-navigation/native';
import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '@/lib/useServices';
import {themedStyles} from '@/theme';
import {Covered, Notice, Stack, Text, TextBox} from '@/ui';

/** No number of ours is longer. A stray QR code can hold kilobytes. */
const LONGEST_CODE = 60;

interface Props {
  label: string;
  /** The camera calls this again and again while a code is in view. */
  onCode(code: string): void;
  /** What was found. It stands above the camera, where the keyboard does not cover it. */
  children?: ReactNode;
}

/** Reads a ticket or a label by camera, by a scanner that types, or by hand. */
export function CodeReader({label, onCode, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {CodeScanner, otherApps} = useServices();
  const [typed, setTyped] = useState('');
  const [denied, setDenied] = useState(false);
  const [byHand, setByHand] = useState(false);
  const [inFront, locked] = [useIsFocused(), useContext(Covered)];

  function read(text: string) {
    const code = text.trim().slice(0, LONGEST_CODE);
    if (code) {
      onCode(code);
    }
  }

  return (
    <Stack gap="lg">
      <TextBox
        label={label}
        icon="barcode-scan"
        value={typed}
        onChangeText={setTyped}
        // It takes a scanner's keys from the start, and raises the keyboard only once it is tapped.
        autoFocus
        showSoftInputOnFocus={byHand}
        onPressIn={() => setByHand(true)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        blurOnSubmit={false}
        onSubmitEditing={({nativeEvent}) => {
          read(nativeEvent.text);
          setTyped('');
        }}
      />
      {children}
      {denied ? (
        <Notice
          icon="camera-off-outline"
          message={t('paper.scan.denied')}
          actions={[
            {label: t('paper.trouble.openSettings'), onPress: () => otherApps.settings()},
            {label: t('common.retry'), onPress: () => setDenied(false)},
          ]}
        />
      ) : (
        <>
          <View style={styles.camera}>
            {inFront && !locked && <CodeScanner onCode={read} onDenied={() => setDenied(true)} />}
          </View>
          <Text color="muted" align="center">
            {t('paper.scan.hint')}
          </Text>
        </>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  camera: {height: 280, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.ink},
}));
