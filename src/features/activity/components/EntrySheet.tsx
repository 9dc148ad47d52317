import {useTranslation} from 'react-i18next';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {Breakdown, Card, Notice, Sheet, Stack, Text, type ButtonProps, type Optional} from '@/ui';
import {headingOf, wasOverwritten} from '../describe';
import type {LoggedAction} from '../queries';
import type {LogWords} from '../useLogWords';
import {DifferenceLine} from './DifferenceLine';

// A bulk action repeats one record for each loan, and each loan's own log has its part.
const MOST_RECORDS = 110;

interface Props {
  action: LoggedAction;
  words: LogWords;
  link: Optional<ButtonProps>;
  onClose(): void;
}

export function EntrySheet({action: {main, steps, name, loan}, words, link, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {staffId, approvedBy, deviceId, updatedAt} = main.version;
  const flags = new Set(steps.flatMap(step => step.version.flags ?? []));

  return (
    <Sheet title={headingOf(main, t)} subtitle={dotted([name, loan?.number])} action={link} onClose={onClose}>
      <Breakdown
        lines={[
          {label: t('activity.who'), value: words.nameOf(staffId)},
          approvedBy !== undefined && {label: t('activity.approvedBy'), value: words.nameOf(approvedBy)},
          {label: t('activity.when'), value: format.dayAndTime(updatedAt)},
          {label: t('activity.device'), value: words.deviceName(deviceId)},
        ]}
      />
      {steps.some(wasOverwritten) && <Notice tone="warning" message={t('activity.overwritten')} />}
      {[...flags].map(flag => (
        <Notice key={flag} tone="warning" message={t(`sync.flag.${flag}`)} />
      ))}
      {steps.slice(0, MOST_RECORDS).map(step => (
        <Card key={step.version.id} inset>
          <Stack gap="xs">
            {steps.length > 1 && <Text weight="semibold">{headingOf(step, t)}</Text>}
            {words.about(step) !== '' && <Text variant="small">{words.about(step)}</Text>}
            {words.differences(step).map((change, index) => (
              <DifferenceLine key={index} {...change} />
            ))}
          </Stack>
        </Card>
      ))}
      {steps.length > MOST_RECORDS && (
        <Text color="muted">{t('activity.more', {total: steps.length - MOST_RECORDS})}</Text>
      )}
    </Sheet>
  );
}
