// The blocks that tickets, receipts, statements and notices have in common.
import {sum} from '@core/money';
import type {Provenance, ShopRecord} from '@core/records';
import {netWeightG} from '@core/valuation';
import {money, rows, type Block, type Stationery} from '@/documents';
import {idTypeName} from '@/lib/idTypes';
import {maskId} from '@/lib/maskId';
import {dotted, present} from '@/lib/present';
import type {Customer} from '../queries';

type Item = ShopRecord<'item'>;

export const totalWeightG = (items: Item[]) => items.reduce((weight, item) => weight + (item.fields.weightG ?? 0), 0);

/** A provisional number may already be on paper, so it stays in sight beside the confirmed one. */
export function provisionalLine({t}: Stationery, confirmed: string | null, provisional: string | null) {
  return provisional && (confirmed ? t('paper.provisionalWas', {number: provisional}) : t('paper.provisional'));
}

export function customerRows({t}: Stationery, customer: Customer | null): Block | null {
  if (!customer) {
    return null;
  }
  const {name, relativeName, phone, contactPhone, address, place, idType, idNumber} = customer.fields;
  return rows(t('paper.customer'), [
    {label: t('paper.name'), value: name, strong: true},
    {label: t('paper.relative'), value: relativeName},
    {label: t('paper.phone'), value: phone || contactPhone},
    {label: t('paper.address'), value: address || place},
    {label: idTypeName(t, idType) || t('paper.id'), value: maskId(idNumber)},
  ]);
}

function itemDetail({t, format}: Stationery, {fields}: Item) {
  const {category, purity, weightG, stoneWeightG, brand, model, serial} = fields;
  return dotted([
    category,
    purity,
    weightG !== null && format.weight(weightG),
    weightG !== null &&
      Boolean(stoneWeightG) &&
      t('paper.net', {weight: format.weight(netWeightG(weightG, stoneWeightG))}),
    `${brand} ${model}`.trim(),
    serial && t('paper.serial', {serial}),
  ]);
}

export function goods(paper: Stationery, title: string, items: Item[]): Block | null {
  const {t, format, pictures} = paper;
  const weight = totalWeightG(items);
  const total = {
    label: dotted([t('paper.itemCount', {count: items.length}), weight > 0 && format.weight(weight)]),
    value: money(sum(items.map(item => item.fields.appraisedValue))),
  };
  const entries = items.map(item => ({
    name: item.fields.description,
    detail: itemDetail(paper, item),
    value: money(item.fields.appraisedValue),
    photo: pictures[item.fields.photoKey ?? ''],
  }));
  return items.length === 0 ? null : {kind: 'goods', title, entries, total: items.length > 1 ? total : undefined};
}

export function servedBy({t, staffName}: Stationery, {staffId, approvedBy}: Provenance) {
  const [name, approver] = [staffName(staffId), staffName(approvedBy)];
  return present([name && t('paper.servedBy', {name}), approver && t('paper.approvedBy', {name: approver})]).join(
    ' · ',
  );
}
