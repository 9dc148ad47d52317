import type {PageProps} from '@/ui';
import type {ImportFlow, Stage} from '../importing/useImport';

export interface StepProps<At extends Stage['at']> {
  frame: PageProps;
  flow: ImportFlow;
  stage: Stage & {at: At};
}
