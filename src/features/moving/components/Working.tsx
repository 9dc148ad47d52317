import {Card, Inline, Meter, Stack, Text} from '@/ui';

/** Long work, and how far it has come, from 0 to 1. */
export function Working({title, message, done}: {title: string; message?: string; done: number}) {
  return (
    <Card>
      <Inline>
        <Stack grow>
          <Text variant="large" weight="semibold">
            {title}
          </Text>
        </Stack>
        <Text variant="figure" color="accent">{`${Math.floor(done * 100)}%`}</Text>
      </Inline>
      <Meter label={title} part={done} whole={1} />
      {message ? (
        <Text variant="small" color="muted">
          {message}
        </Text>
      ) : null}
    </Card>
  );
}
