import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, type Day} from '@core/dates';
import {dayName} from '@/lib/cashWords';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {Button, Calendar, IconButton, Inline, Stack} from '@/ui';

/** Runs from the ledger's first day to tomorrow, whose opening balance is already known. */
export function DayStepper({day, onChange}: {day: Day; onChange(day: Day): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {branch, today} = useCounter();
  const [picking, setPicking] = useState(false);
  const earliest = branch.fields.firstLedgerDay ?? undefined;
  const latest = addDays(today, 1);
  const name = dayName(t, format, day, today);
  return (
    <Inline>
      <IconButton
        icon="chevron-left"
        label={t('ledger.previousDay')}
        disabled={earliest !== undefined && day <= earliest}
        onPress={() => onChange(addDays(day, -1))}
      />
      <Stack grow>
        <Button
          variant="secondary"
          icon="calendar-blank-outline"
          label={name}
          spokenLabel={`${t('common.chooseDate')}, ${name}`}
          onPress={() => setPicking(true)}
        />
      </Stack>
      <IconButton
        icon="chevron-right"
        label={t('ledger.nextDay')}
        disabled={day >= latest}
        onPress={() => onChange(addDays(day, 1))}
      />
      {picking && (
        <Calendar
          value={day}
          earliest={earliest}
          latest={latest}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Inline>
  );
}
