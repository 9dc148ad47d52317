import {useSyncExternalStore} from 'react';
import type {Progress} from '@/lib/progress';
import {Inline, Meter, Stack, Text} from '@/ui';

export function ProgressMeter({label, progress}: {label: string; progress: Progress}) {
  const percent = useSyncExternalStore(progress.watch, progress.percent);
  return (
    <Stack gap="xs">
      <Inline>
        <Stack grow>
          <Text variant="small" color="muted">
            {label}
          </Text>
        </Stack>
        <Text variant="small" weight="semibold" color="accent">{`${percent}%`}</Text>
      </Inline>
      <Meter label={label} part={percent} whole={100} />
    </Stack>
  );
}
