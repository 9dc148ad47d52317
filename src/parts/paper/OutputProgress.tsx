import {useTranslation} from 'react-i18next';
import type {Progress} from '@/lib/progress';
import {Button, Inline, Stack} from '@/ui';
import {ProgressMeter} from '../ProgressMeter';

export interface Making {
  file: 'pdf' | 'excel';
  progress: Progress;
  cancel(): void;
}

export function OutputProgress({file, progress, cancel}: Making) {
  const {t} = useTranslation();
  return (
    <Inline gap="md">
      <Stack grow>
        <ProgressMeter label={t(`paper.output.making.${file}`)} progress={progress} />
      </Stack>
      <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </Inline>
  );
}
