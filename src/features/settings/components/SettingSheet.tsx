import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useAction} from '@/session/hooks';
import {FormAmount, FormChoice, FormDecimal, FormPicker, FormText, Sheet, toast} from '@/ui';
import {saveSettings} from '../actions';
import type {SingleSetting, SingleSettingName} from '../singleSettings';

const MOST_CHIPS = 3;

type Props = SingleSetting & {name: SingleSettingName; onClose(): void};

export function SettingSheet({name, text, input, box, unit, onClose}: Props) {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(z.object({value: input})), defaultValues: {value: text}});
  const {isDirty} = form.formState;
  const save = useAction(saveSettings, {
    onDone() {
      toast.success(t('common.saved'));
      onClose();
    },
    onFailure: message => form.setError('value', {message}),
  });
  const submit = () => form.handleSubmit(({value}) => (isDirty ? save.run({[name]: value}) : onClose()))();
  const bound = {
    control: form.control,
    name: 'value',
    label: t(`settings.field.${name}`),
    hint: t(`settings.hint.${name}`),
  } as const;
  const typed = {...bound, autoFocus: true, onSubmitEditing: submit};

  return (
    <Sheet
      title={t('settings.change')}
      holdOpen={isDirty}
      onClose={onClose}
      action={{label: t('common.save'), busy: save.busy, onPress: submit}}>
      {box === 'line' && <FormText {...typed} />}
      {box === 'lines' && <FormText {...bound} autoFocus multiline />}
      {box === 'number' && <FormDecimal {...typed} suffix={unit} />}
      {box === 'amount' && <FormAmount {...typed} optional />}
      {typeof box === 'object' &&
        (box.length > MOST_CHIPS ? <FormPicker {...bound} options={box} /> : <FormChoice {...bound} options={box} />)}
    </Sheet>
  );
}
