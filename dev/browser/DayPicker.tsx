import {useState, type FormEvent} from 'react';
import {Modal} from 'react-native';
import type {DayPickerProps} from '@/services';

export function DayPicker({value, earliest, latest, dark, labels, onPick, onCancel}: DayPickerProps) {
  const [day, setDay] = useState(value);
  const look = {colorScheme: dark ? 'dark' : 'light'};

  function submit(event: FormEvent) {
    event.preventDefault();
    onPick(day);
  }

  return (
    <Modal transparent onRequestClose={onCancel} aria-label="Calendar">
      <div className="day-picker" style={look}>
        <form onSubmit={submit}>
          <input
            type="date"
            aria-label="Day"
            required
            min={earliest}
            max={latest}
            value={day}
            onChange={event => setDay(event.target.value)}
          />
          <button type="button" onClick={onCancel}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </form>
      </div>
    </Modal>
  );
}
