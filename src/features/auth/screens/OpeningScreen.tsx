import type {ReactNode} from 'react';
import {GlowPage, Stack, BrandMark} from '@/ui';

export function OpeningScreen({children}: {children?: ReactNode}) {
  return (
    <GlowPage centred>
      <Stack align="center">
        <BrandMark />
      </Stack>
      {children}
    </GlowPage>
  );
}
