import {useTranslation} from 'react-i18next';
import {isRecordType} from '@core/records';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import type {Outline} from '@/store';

export function useOutlineWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useCounter();
  return ({type, deleted, amount, name, loan, staffId, updatedAt}: Outline) => ({
    what: dotted([
      t(`sync.record.${isRecordType(type) ? type : 'other'}`),
      deleted && t('sync.record.deleted'),
      amount !== null && format.money(amount),
    ]),
    whom: dotted([name, loan?.number]),
    byWhom: dotted([nameOf(staffId), format.dayAndTime(updatedAt)]),
  });
}
