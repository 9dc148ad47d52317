import {useTranslation} from 'react-i18next';
import {nameIn} from '@/lib/nameIn';
import {useFormat} from '@/lib/useFormat';
import {useDeviceNames} from '@/parts/useDeviceNames';
import {useCounter} from '@/session/hooks';
import {aboutOf, differencesOf} from './describe';
import type {Step} from './queries';

export function useLogWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const {branches, nameOf} = useCounter();
  const branchName = (branchId: string) => nameIn(branches, branchId) ?? '';
  const reader = {t, format, branchName};
  return {
    nameOf,
    deviceName: useDeviceNames(),
    differences: (step: Step) => differencesOf(step, reader),
    about: (step: Step) => aboutOf(step, reader),
  };
}

export type LogWords = ReturnType<typeof useLogWords>;
