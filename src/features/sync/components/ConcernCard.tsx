import {useTranslation} from 'react-i18next';
import {REFUSAL_CODES} from '@core/protocol';
import type {Translate} from '@/i18n';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import type {Concern} from '@/store';
import type {Tone} from '@/theme';
import {Button, Card, Inline, Pill, Stack, Text, type ButtonProps} from '@/ui';
import {clockErrorText} from '../clockErrorText';
import {useOutlineWords} from '../useOutlineWords';

function explain(t: Translate, concern: Concern): {label: string; tone: Tone; message: string} {
  switch (concern.kind) {
    case 'refused': {
      const code = [...REFUSAL_CODES, 'tooLarge' as const].find(known => known === concern.code);
      const why = code ? t(`sync.refused.${code}`, {detail: concern.reason}) : concern.reason;
      return {label: t('sync.kind.refused'), tone: 'danger', message: `${t('sync.refused.onlyHere')} ${why}`};
    }
    case 'anomaly': {
      const {kind, amount} = concern.anomaly;
      return {label: t(`sync.kind.${kind}`), tone: 'warning', message: t(`sync.why.${kind}`, {amount})};
    }
    case 'secondAcceptance':
      return {label: t('sync.kind.secondSettlement'), tone: 'warning', message: t('sync.why.secondAcceptance')};
    case 'duplicate': {
      const message = t('sync.why.duplicate', {name: concern.otherName, phone: concern.phone});
      return {label: t('sync.kind.duplicate'), tone: 'info', message};
    }
    case 'flagged':
      return {
        label: t('sync.kind.flagged'),
        tone: 'muted',
        message: concern.flags.map(flag => t(`sync.flag.${flag}`, '')).join(' '),
      };
    case 'clockWrong':
      return {
        label: t('sync.kind.flagged'),
        tone: 'muted',
        message: t('sync.why.clockWrong', {error: clockErrorText(concern.errorMs)}),
      };
  }
}

export function ConcernCard({concern, remedies}: {concern: Concern; remedies: ButtonProps[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const wordsFor = useOutlineWords();
  const branch = useCounter().branches.find(({id}) => id === concern.branchId);
  const {label, tone, message} = explain(t, concern);
  const {what, whom, byWhom} =
    concern.kind === 'clockWrong'
      ? {
          what: t('sync.kind.clockWrong'),
          whom: branch?.fields.name ?? '',
          byWhom: format.dayAndTime(concern.about.updatedAt),
        }
      : wordsFor(concern.about);
  return (
    <Card>
      <Stack gap="xs">
        <Inline wrap justify="space-between">
          <Text weight="semibold" tabular>
            {what}
          </Text>
          <Pill label={label} tone={tone} />
        </Inline>
        {whom !== '' && <Text>{whom}</Text>}
        <Text variant="small" color="muted">
          {byWhom}
        </Text>
      </Stack>
      <Text>{message}</Text>
      <Inline wrap justify="flex-end">
        {remedies.map((remedy, place) => (
          <Button
            key={remedy.label}
            variant={place === remedies.length - 1 ? 'tonal' : 'plain'}
            spokenLabel={`${remedy.label}: ${what} ${whom}`}
            {...remedy}
          />
        ))}
      </Inline>
    </Card>
  );
}
