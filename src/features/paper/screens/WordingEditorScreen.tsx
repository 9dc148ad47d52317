import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {addDays, type Day} from '@core/dates';
import type {Stationery} from '@/documents';
import {fillWording, standardWording, WORDING_BLANKS, wordingKey, wordingOf, type Blank} from '@/documents/wording';
import type {ScreenProps} from '@/navigation/routes';
import {useStationery} from '@/parts/paper';
import {languageOptions} from '@/parts/shopChoices';
import {useKeptForm} from '@/parts/useKeptForm';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter} from '@/session/hooks';
import {Card, Chip, DraftNotice, FormText, Inline, Page, Section, Text} from '@/ui';
import {saveWording, wordingForm} from '../actions';

function exampleBlanks({t, format, settings}: Stationery, loan: string, today: Day): Record<Blank, string> {
  return {
    name: t('paper.wording.exampleName'),
    items: t('paper.wording.exampleItems'),
    loan,
    dueDate: format.day(today),
    lastDay: format.day(addDays(today, 14)),
    interest: format.money(600_00),
    total: format.money(10_600_00),
    details: `${t('paper.receipt.payment')}\n${t('paper.balance')}: ${format.money(10_000_00)}`,
    shop: settings.name,
  };
}

export function WordingEditorScreen({route}: ScreenProps<'WordingEditor'>) {
  const {kind, language} = route.params;
  const {t} = useTranslation();
  const {settings, branch, today} = useCounter();
  const example = exampleBlanks(useStationery({language}), `${branch.fields.code}-00042`, today);
  const form = useForm({
    resolver: zodResolver(wordingForm),
    defaultValues: {text: wordingOf(settings, kind, language)},
  });
  const draft = useKeptForm(form, `wording.${wordingKey(kind, language)}`);
  const finish = useSaved('common.saved', draft);
  const save = useAction(saveWording, {form, onDone: finish});
  const text = form.watch('text');
  const selection = useRef({start: Infinity, end: Infinity});

  const rewrite = (next: string) => form.setValue('text', next, {shouldDirty: true, shouldValidate: true});

  function insert(blank: Blank) {
    const upToBlank = `${text.slice(0, selection.current.start)}{${blank}}`;
    rewrite(upToBlank + text.slice(selection.current.end));
    selection.current = {start: upToBlank.length, end: upToBlank.length};
  }

  return (
    <Page
      title={t(`paper.wording.${kind}`)}
      subtitle={languageOptions.find(({value}) => value === language)?.label}
      menu={[
        {label: t('paper.wording.reset'), icon: 'restore', onPress: () => rewrite(standardWording(kind, language))},
      ]}
      action={{
        label: t('common.save'),
        busy: save.busy,
        onPress: form.handleSubmit(values => save.run({kind, language, ...values})),
      }}>
      <DraftNotice {...draft} />
      <FormText
        control={form.control}
        name="text"
        label={t('paper.wording.text')}
        multiline
        numberOfLines={8}
        onSelectionChange={({nativeEvent}) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <Section title={t('paper.wording.insert')}>
        <Inline wrap style={styles.blanks}>
          {WORDING_BLANKS[kind].map(blank => (
            <Chip key={blank} icon="plus" label={t(`paper.blank.${blank}`)} onPress={() => insert(blank)} />
          ))}
        </Inline>
      </Section>
      <Section title={t('paper.wording.example')}>
        <Card inset>
          <Text>{fillWording(kind, text, example)}</Text>
        </Card>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({blanks: {rowGap: 0}});
