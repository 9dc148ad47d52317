import type {Language} from '@core/records';
import {translator} from '@/i18n';
import {createFormat} from '@/lib/format';
import {nameIn} from '@/lib/nameIn';
import {dotted, present} from '@/lib/present';
import type {ShopDirectory} from '@/store';
import {type Letterhead, type Picture} from './model';

export type Pictures = Record<string, Picture | undefined>;

export interface StationeryOrder extends Pick<ShopDirectory, 'settings' | 'branches' | 'people'> {
  /** Null for a document about the whole business. */
  branchId: string | null;
  language: Language;
  /** The logo and photos that are at hand, by key. */
  pictures?: Pictures;
}

/** What every document of one branch, in one language, is written with. */
export function stationeryFor({settings, branches, people, branchId, language, pictures = {}}: StationeryOrder) {
  const branch = branches.find(({id}) => id === branchId)?.fields;
  const style = {currency: settings.currency, grouping: settings.grouping, language, timeZone: branch?.timeZone};
  const t = translator(style);
  const letterhead: Letterhead = {
    name: settings.name,
    logo: pictures[settings.logoKey ?? ''],
    lines: present([
      settings.receiptHeader.trim(),
      dotted([branches.length > 1 && branch?.name, branch?.address.trim()]),
      settings.licenceNo && t('paper.licence', {number: settings.licenceNo}),
    ]),
  };
  const staffName = (staffId: string | undefined) => nameIn(people, staffId);
  return {t, format: createFormat(style), style, settings, letterhead, pictures, staffName};
}

export type Stationery = ReturnType<typeof stationeryFor>;
