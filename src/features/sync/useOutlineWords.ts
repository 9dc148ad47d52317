import {useTranslation} from 'react-i18next';
import {isRecordType} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import type {Outline} from '@/store';

const joined = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

export function useOutlineWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useCounter();
  return ({type, deleted, amount, name, loan, staffId, updatedAt}: Outline) => ({
    what: joined([
      t(`sync.record.${isRecordType(type) ? type : 'other'}`),
      deleted && t('sync.record.deleted'),
      amount !== null && format.money(amount),
    ]),
    whom: joined([name, loan?.number]),
    byWhom: joined([nameOf(staffId), format.dayAndTime(updatedAt)]),
  });
}
