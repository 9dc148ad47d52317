import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormPhoto} from '@/parts/photos';
import {useKeptForm} from '@/parts/useKeptForm';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter} from '@/session/hooks';
import {Button, Card, DraftNotice, FormSwitch, FormText, Page, RowGroup, Text} from '@/ui';
import {saveTicketSettings, ticketSettings} from '../actions';

export function TicketSettingsScreen() {
  const {t} = useTranslation();
  const {logoKey, licenceNo, ticketTerms, usDisclosure} = useCounter().settings;
  const form = useForm({
    resolver: zodResolver(ticketSettings),
    defaultValues: {logoKey, licenceNo, ticketTerms, usDisclosure},
  });
  const {control} = form;
  const draft = useKeptForm(form, 'ticketSettings');
  const finish = useSaved('common.saved', draft);
  const save = useAction(saveTicketSettings, {form, onDone: finish});

  return (
    <Page
      title={t('paper.ticket')}
      action={{label: t('common.save'), busy: save.busy, onPress: form.handleSubmit(save.run)}}>
      <DraftNotice {...draft} />
      <FormPhoto
        control={control}
        name="logoKey"
        label={t('paper.settings.logo')}
        hint={t('paper.settings.logoHint')}
        optional
      />
      <FormText
        control={control}
        name="licenceNo"
        label={t('paper.settings.licence')}
        autoCapitalize="characters"
        optional
      />
      <FormText
        control={control}
        name="ticketTerms"
        label={t('paper.settings.terms')}
        multiline
        numberOfLines={6}
        optional
      />
      {!form.watch('ticketTerms')?.trim() && (
        <Card inset>
          <Text variant="label">{t('paper.settings.standardTerms')}</Text>
          <Text variant="small" color="muted">
            {t('paper.standardTerms')}
          </Text>
          <Button
            variant="secondary"
            label={t('paper.settings.startFromThese')}
            onPress={() => form.setValue('ticketTerms', t('paper.standardTerms'), {shouldDirty: true})}
          />
        </Card>
      )}
      <RowGroup>
        <FormSwitch
          control={control}
          name="usDisclosure"
          title={t('paper.settings.disclosure')}
          subtitle={t('paper.settings.disclosureHint')}
        />
      </RowGroup>
    </Page>
  );
}
