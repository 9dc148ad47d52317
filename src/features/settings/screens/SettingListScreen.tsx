import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {recordRules} from '@core/records';
import {amountInput} from '@/lib/inputs';
import {sameName} from '@/lib/sameName';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useMayManage} from '@/parts/ownerDevice';
import {useAction, useCounter} from '@/session/hooks';
import {Button, Confirmation, FormAmount, FormText, IconButton, Page, Row, RowGroup, Text, toast} from '@/ui';
import {saveSettings} from '../actions';
import {entriesOf, type Entry} from '../listSettings';

const nameInput = recordRules.business.schema.shape.categories.unwrap().element.trim();

export function SettingListScreen({route}: ScreenProps<'SettingList'>) {
  const {name} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const {settings} = useCounter();
  const mayManage = useMayManage('manageSettings');
  const [resetting, setResetting] = useState(false);
  const isMoney = name === 'denominations';
  const entries = entriesOf(name, settings);
  const labelOf = (entry: Entry) => (typeof entry === 'number' ? format.money(entry) : entry);
  const without = (entry: Entry) => entries.filter(other => other !== entry);

  const input: z.ZodType<Entry, string> = isMoney ? amountInput() : nameInput;
  const isNew = (entry: Entry) => !entries.some(other => sameName(String(other), String(entry)));
  const form = useForm({
    resolver: zodResolver(z.object({entry: input.refine(isNew, t('settings.list.taken'))})),
    defaultValues: {entry: ''},
  });
  const saving = useAction(saveSettings, {onDone: () => setResetting(false)});
  const save = (list: Entry[]) => saving.run({[name]: list});
  const add = form.handleSubmit(async ({entry}) => {
    if (await save([...entries, entry])) {
      toast.success(t('settings.list.added', {name: labelOf(entry)}));
      form.reset();
    }
  });
  const box = {
    control: form.control,
    name: 'entry',
    label: t(`settings.list.${name}`),
    onSubmitEditing: () => add(),
    trailing: <Button variant="plain" icon="plus" label={t('common.add')} onPress={add} />,
  } as const;

  const buttons = (entry: Entry, index: number) => (
    <>
      {!isMoney && index > 0 && (
        <IconButton
          variant="plain"
          icon="arrow-collapse-up"
          label={t('settings.list.first', {name: entry})}
          onPress={() => save([entry, ...without(entry)])}
        />
      )}
      <IconButton
        variant="plain"
        icon="close"
        label={t('settings.list.remove', {name: labelOf(entry)})}
        onPress={() => save(without(entry))}
      />
    </>
  );

  return (
    <Page
      title={t(`settings.field.${name}`)}
      menu={[
        mayManage &&
          settings[name].length > 0 && {
            icon: 'restore',
            label: t('settings.list.reset'),
            onPress: () => setResetting(true),
          },
      ]}>
      <Text color="muted">{t(`settings.hint.${name}`)}</Text>
      {mayManage && (isMoney ? <FormAmount {...box} /> : <FormText {...box} autoCapitalize="sentences" />)}
      <RowGroup>
        {entries.map((entry, index) => (
          // An empty list stands for the usual one, so the last entry stays.
          <Row key={entry} title={labelOf(entry)} actions={mayManage && entries.length > 1 && buttons(entry, index)} />
        ))}
      </RowGroup>
      <Confirmation
        danger
        open={resetting}
        title={t('settings.list.reset')}
        message={t('settings.list.resetHint')}
        confirmLabel={t('common.confirm')}
        busy={saving.busy}
        onConfirm={() => save([])}
        onClose={() => setResetting(false)}
      />
    </Page>
  );
}
