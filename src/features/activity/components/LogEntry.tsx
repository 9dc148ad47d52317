import {useTranslation} from 'react-i18next';
import {dotted, present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import type {Tone} from '@/theme';
import {Text, TrailStop} from '@/ui';
import {headingOf, wasOverwritten} from '../describe';
import type {LoggedAction, Step} from '../queries';
import type {LogWords} from '../useLogWords';
import {DifferenceLine} from './DifferenceLine';

const MOST_LINES = 4;

function toneOf({version: {type, fields, deleted}, before}: Step): Tone {
  if (deleted || type === 'void' || type === 'hold' || fields.kind === 'pinLockout') {
    return 'danger';
  }
  if (type === 'incident') {
    return 'muted';
  }
  return before ? 'info' : 'accent';
}

export function LogEntry({
  action,
  words,
  last,
  onPress,
}: {
  action: LoggedAction;
  words: LogWords;
  last: boolean;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {main, steps, name, loan, amount} = action;
  const {staffId, approvedBy, deviceId, updatedAt} = main.version;
  const changes = steps.filter(step => step.before && !step.version.deleted).flatMap(words.differences);
  const otherLoans = new Set(steps.map(step => step.version.fields.loanId).filter(id => id && id !== loan?.id)).size;
  const {kind, detail, reference, buyer, reason, note} = main.version.fields;
  const subject = [
    kind === 'revoked' || kind === 'discarded' ? detail : name,
    loan?.number,
    otherLoans > 0 && t('activity.more', {total: otherLoans}),
  ];
  const summary = present([
    action.type !== 'business' && dotted(subject),
    words.about(main),
    loan && dotted([reference, buyer, reason, note]),
  ]).join('\n');
  const origin = [
    words.nameOf(staffId),
    approvedBy && t('activity.approvedByName', {name: words.nameOf(approvedBy)}),
    format.time(updatedAt),
    words.deviceName(deviceId),
  ];

  return (
    <TrailStop
      title={headingOf(main, t)}
      value={amount === null ? undefined : format.money(amount)}
      tone={toneOf(main)}
      last={last}
      onPress={onPress}
      extra={
        <>
          {summary !== '' && <Text variant="small">{summary}</Text>}
          {changes.slice(0, MOST_LINES).map((change, index) => (
            <DifferenceLine key={index} brief {...change} />
          ))}
          {changes.length > MOST_LINES && (
            <Text variant="small" color="muted">
              {t('activity.more', {total: changes.length - MOST_LINES})}
            </Text>
          )}
          {steps.some(wasOverwritten) && (
            <Text variant="label" color="warning">
              {t('activity.overwritten')}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {dotted(origin)}
          </Text>
        </>
      }
    />
  );
}
