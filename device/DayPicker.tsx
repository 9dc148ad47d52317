import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {endOfDay} from 'date-fns/endOfDay';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState} from 'react';
import {Button, Modal, Platform, StyleSheet, View} from 'react-native';
import type {DayPickerProps} from '@/services';

const LIGHT = {card: '#FFFFFF', accent: '#047857'};
const DARK = {card: '#151B26', accent: '#34D399'};

// The pickers work in the phone's time zone. Going in and out by that zone keeps the day that was tapped.
const noonOf = (day: string) => parseISO(`${day}T12:00`);
const dayOf = (date: Date) => formatISO(date, {representation: 'date'});

const boundsOf = ({earliest, latest}: DayPickerProps) => ({
  minimumDate: earliest ? parseISO(earliest) : undefined,
  maximumDate: latest ? endOfDay(noonOf(latest)) : undefined,
});

/** Opened once by hand: the library's component would reset the dialog each time that its parent renders. */
function AndroidDayPicker(props: DayPickerProps) {
  const pick = useEffectEvent((date: Date) => props.onPick(dayOf(date)));
  const cancel = useEffectEvent(() => props.onCancel());
  const [options] = useState(() => ({
    ...boundsOf(props),
    value: noonOf(props.value),
    positiveButton: {label: props.labels.confirm},
    negativeButton: {label: props.labels.cancel},
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({...options, onValueChange: (_event, date) => pick(date), onDismiss: () => cancel()});
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [options]);

  return null;
}

/** iOS gives a calendar but no dialog around it. */
function IosDayPicker(props: DayPickerProps) {
  const {value, dark, labels, onPick, onCancel} = props;
  const [chosen, setChosen] = useState(() => noonOf(value));
  const {card, accent} = dark ? DARK : LIGHT;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.card, {backgroundColor: card}]}>
          <DateTimePicker
            {...boundsOf(props)}
            value={chosen}
            mode="date"
            display="inline"
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={accent}
            onValueChange={(_event, date) => setChosen(date)}
          />
          <View style={styles.buttons}>
            <Button title={labels.cancel} color={accent} onPress={onCancel} />
            <Button title={labels.confirm} color={accent} onPress={() => onPick(dayOf(chosen))} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DayPicker = Platform.OS === 'ios' ? IosDayPicker : AndroidDayPicker;

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(11, 15, 23, 0.5)'},
  card: {borderRadius: 24, padding: 12},
  buttons: {flexDirection: 'row', justifyContent: 'flex-end', gap: 16, padding: 4},
});
