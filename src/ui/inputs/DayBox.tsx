import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {dayAt, type Day} from '@core/dates';
import {useFormat} from '@/lib/useFormat';
import {useServices} from '@/lib/useServices';
import {useTheme} from '@/theme';
import {Icon} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {Labelled, useBoxStyles, type LabelProps} from './Labelled';

interface DayChoice {
  /** Empty when no day is chosen. */
  value: Day;
  onChange(day: Day): void;
  earliest?: Day;
  latest?: Day;
}

/** The phone's own calendar, shown while mounted. */
export function Calendar({value, onChange, earliest, latest, onClose}: DayChoice & {onClose(): void}) {
  const {t} = useTranslation();
  const {DayPicker, clock} = useServices();
  return (
    <DayPicker
      value={value || latest || earliest || dayAt(clock.now(), clock.timeZone())}
      earliest={earliest}
      latest={latest}
      dark={useTheme().dark}
      labels={{confirm: t('common.ok'), cancel: t('common.cancel')}}
      onPick={day => {
        onClose();
        onChange(day);
      }}
      onCancel={onClose}
    />
  );
}

export type DayBoxProps = DayChoice & LabelProps;

export function DayBox({value, onChange, earliest, latest, ...labels}: DayBoxProps) {
  const styles = useBoxStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = value ? format.day(value) : t('common.chooseDate');
  return (
    <Labelled {...labels}>
      <View style={[styles.box, Boolean(labels.error) && styles.wrong]}>
        <Tap
          aria-label={`${labels.label}, ${shown}`}
          style={styles.opener}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}>
          <Icon name="calendar-blank-outline" color="muted" />
          <Text variant="large" color={value ? 'text' : 'muted'} style={styles.chosen}>
            {shown}
          </Text>
        </Tap>
        {labels.optional && value ? (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clearField', {label: labels.label})}
            onPress={() => onChange('')}
          />
        ) : null}
      </View>
      {open && (
        <Calendar
          value={value}
          onChange={onChange}
          earliest={earliest}
          latest={latest}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
