import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useAction, useShop, useStoreQuery} from '@/session/hooks';
import {Button, Loaded, Notice, Pill, Row, RowGroup, Section, Sheet, Stack, Text, toast} from '@/ui';
import {isRunningHere, undoImport} from '../actions';
import {loanWithActivity, pastImports, type PastImport} from '../queries';
import {useCounted} from './useCounted';

const TONES = {running: 'info', cutOff: 'warning', finished: 'success', undone: 'muted'} as const;

function Undoing({past: {batch, loans}, onDone}: {past: PastImport; onDone(): void}) {
  const {t} = useTranslation();
  const counted = useCounted();
  const activity = useStoreQuery(loanWithActivity, batch.id);
  const undo = useAction(undoImport, {
    onDone() {
      toast.success(t('moving.undo.done'));
      onDone();
    },
  });
  return (
    <Loaded query={activity}>
      {({number}) =>
        number ? (
          <Notice icon="lock-outline" message={t('moving.undo.hasActivity', {number})} />
        ) : (
          <Stack>
            <Text>
              {loans > 0 ? t('moving.undo.loans', {loans: counted('loans', loans)}) : t('moving.undo.customers')}
            </Text>
            <Button
              variant="danger"
              icon="undo"
              label={t('moving.undo.confirm')}
              busy={undo.busy}
              onPress={() => undo.run({batchId: batch.id})}
            />
          </Stack>
        )
      }
    </Loaded>
  );
}

export function PastImports({onFinish}: {onFinish(): unknown}) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const shop = useShop();
  const [opened, setOpened] = useState<PastImport | null>(null);
  const imports = (useStoreQuery(pastImports).data ?? []).map(past => ({
    past,
    shown: past.state === 'running' && !isRunningHere(shop, past.batch.id) ? ('cutOff' as const) : past.state,
  }));
  if (imports.length === 0) {
    return null;
  }
  const about = ({batch, state, loans, customers}: PastImport) =>
    [
      format.day(batch.fields.date),
      ...(state === 'undone' ? [] : [counted('loans', loans), counted('customers', customers)]),
    ].join(' · ');
  const close = () => setOpened(null);
  return (
    <Section title={t('moving.past.title')}>
      {imports.map(
        ({past, shown}) =>
          shown === 'cutOff' && (
            <Notice
              key={past.batch.id}
              tone="warning"
              message={t('moving.past.cutOffHint', {name: past.batch.fields.fileName})}
              actions={[
                {label: t('moving.past.finish'), onPress: onFinish},
                {label: t('moving.past.undo'), onPress: () => setOpened(past)},
              ]}
            />
          ),
      )}
      <RowGroup>
        {imports.map(({past, shown}) => (
          <Row
            key={past.batch.id}
            title={past.batch.fields.fileName}
            subtitle={about(past)}
            trailing={<Pill label={t(`moving.past.${shown}`)} tone={TONES[shown]} />}
            onPress={shown === 'finished' || shown === 'cutOff' ? () => setOpened(past) : undefined}
          />
        ))}
      </RowGroup>
      <Sheet
        open={opened !== null}
        title={opened?.batch.fields.fileName ?? ''}
        subtitle={opened ? about(opened) : undefined}
        onClose={close}>
        {opened && <Undoing past={opened} onDone={close} />}
      </Sheet>
    </Section>
  );
}
