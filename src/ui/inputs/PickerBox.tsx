import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, View} from 'react-native';
import {themedStyles, useTheme} from '@/theme';
import {Icon} from '../basics/Icon';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import type {Choice} from '../choices/choice';
import {Labelled, useBoxStyles, type LabelProps} from './Labelled';

export type PickerBoxProps<Value extends string> = Choice<Value> & LabelProps;

export function PickerBox<Value extends string>({options, value, onChange, ...labels}: PickerBoxProps<Value>) {
  const box = useBoxStyles();
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? t('common.choose');
  // Elsewhere the picker is a drop-down. On iOS it is a tall wheel, which opens below the field.
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker<string>
      accessibilityLabel={labels.label}
      mode="dropdown"
      selectedValue={chosen?.value ?? ''}
      onValueChange={picked =>
        options.filter(option => option.value === picked).forEach(option => onChange(option.value))
      }
      dropdownIconColor={colors.muted}
      itemStyle={styles.item}
      style={!isWheel && [styles.item, styles.dropDown]}>
      {!chosen && <Picker.Item value="" label={shown} style={styles.item} />}
      {options.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} style={styles.item} />
      ))}
    </Picker>
  );
  return (
    <Labelled {...labels}>
      <View style={[box.box, Boolean(labels.error) && box.wrong]}>
        {isWheel ? (
          <Tap
            aria-label={`${labels.label}, ${shown}`}
            aria-expanded={wheelOpen}
            style={box.opener}
            onPress={() => {
              Keyboard.dismiss();
              setWheelOpen(!wheelOpen);
            }}>
            <Text variant="large" style={box.chosen}>
              {shown}
            </Text>
            <Icon name={wheelOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
          </Tap>
        ) : (
          picker
        )}
      </View>
      {wheelOpen && picker}
    </Labelled>
  );
}

const useStyles = themedStyles(({colors, fonts, size, space}) => ({
  item: {color: colors.text, backgroundColor: colors.card, fontFamily: fonts.regular, fontSize: 16},
  dropDown: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    marginLeft: -space.xs,
    marginRight: space.md,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
}));
