import {metalValue} from '@core/valuation';
import type {NewItem} from '@/features/pledge/actions';
import type {Subject} from '../pictures';
import {byTurn} from './diary';

export type PhotoKeys = Partial<Record<Subject, string>>;

const GRADES = {
  gold: {purity: '22K', fineness: 9160, category: 'Gold'},
  silver: {purity: '925', fineness: 9250, category: 'Silver'},
};

const JEWELLERY: {subject: Subject; description: string; grams: number; stones?: number; metal?: 'silver'}[] = [
  {subject: 'chain', description: 'Gold link chain', grams: 8},
  {subject: 'ring', description: 'Gold ring with a red stone', grams: 3.2, stones: 0.3},
  {subject: 'bangles', description: 'Pair of gold bangles', grams: 14},
  {subject: 'anklets', description: 'Pair of silver anklets', grams: 85, metal: 'silver'},
  {subject: 'earrings', description: 'Gold jhumka earrings', grams: 4.5, stones: 0.4},
  {subject: 'necklace', description: 'Gold bead necklace', grams: 18, stones: 1.2},
  {subject: 'chain', description: 'Child’s gold chain', grams: 3},
];

const OTHER_GOODS: (NewItem & {subject: Subject})[] = [
  {subject: 'watch', description: 'Steel wrist watch', category: 'Watch', appraisedValue: 9_000_00},
  {subject: 'phone', description: 'Smartphone, 128 GB', category: 'Phone', appraisedValue: 14_000_00},
];

export const SUBJECTS = [...new Set([...JEWELLERY, ...OTHER_GOODS].map(({subject}) => subject)), 'idCard' as const];

/** The price of a gram of pure metal, which has been creeping up. */
export const metalRates = (daysAgo: number) => {
  const weeksAgo = Math.ceil(daysAgo / 7);
  return {gold: 9_600_00 - weeksAgo * 20_00, silver: 125_00 - weeksAgo * 50};
};

export function inventItem(turn: number, daysAgo: number, photos: PhotoKeys): NewItem {
  if (turn % 9 === 8) {
    const {subject, ...item} = byTurn(OTHER_GOODS, turn);
    return {...item, serial: `SN${731_000 + turn * 97}`, photoKey: photos[subject]};
  }
  const {subject, description, grams, stones = null, metal = 'gold'} = byTurn(JEWELLERY, turn);
  const {fineness, ...grade} = GRADES[metal];
  const weights = {weightG: Math.round(grams * (85 + ((turn * 13) % 40))) / 100, stoneWeightG: stones};
  const appraisedValue = metalValue({...weights, fineness}, metalRates(daysAgo)[metal]);
  return {...grade, ...weights, description, metal, appraisedValue, photoKey: photos[subject]};
}
