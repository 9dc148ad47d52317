// The words that a register's cells use for a loan's state and terms.
import type {SchemeTerms} from '../records';
import {vocabulary, type Cell} from './sheet';

export const statusNamed = vocabulary({
  open: 'open|active|live|running|pending|pledged|overdue|due|in grace|renewed|outstanding|unpaid|unredeemed|not released|paid, awaiting collection|चालू|खुला|सक्रिय|बाकी|बकाया|मियाद पार|चुकता, सामान लेना बाकी',
  released: 'released|release|closed|close|redeemed|settled|paid|repaid|returned|cleared|बंद|छुड़ाया|छुड़ाया गया|चुकता|वापस',
  forfeited: 'forfeited|forfeit|ज़ब्त',
  sold: 'sold|auctioned|नीलाम|बिक गया',
  void: 'void|voided|cancelled|canceled|रद्द',
});

export const yesOrNo = vocabulary({yes: 'yes|y|true|1|हाँ|हां', no: 'no|n|false|0|नहीं'});
export const metalNamed = vocabulary({gold: 'gold|g|सोना', silver: 'silver|s|चाँदी|चांदी'});
export const splitNamed = vocabulary({value: 'value|by value|by item value', equal: 'equal|equally|बराबर'});

export const countingNamed = vocabulary<SchemeTerms['counting']>({
  daily30: 'daily 30',
  daily365: 'daily 365',
  monthsThenDays: 'months then days',
  halfMonths: 'half months',
  startedMonths: 'started months',
  startedBlocks: 'started blocks',
});

/** As one cell: "180: 2.5; due: 3". */
export const writeRateSteps = (steps: SchemeTerms['rateSteps']) =>
  steps.map(({afterDays, ratePct}) => `${afterDays ?? 'due'}: ${ratePct}`).join('; ');

/** A step that is not spelled as `writeRateSteps` spells it comes back as null. */
export const readRateSteps = (cell: Cell) =>
  String(cell)
    .split(';')
    .map(step => {
      const [, days, rate] = /^ ?(?:due|(\d+)) ?: ?(\d+(?:\.\d+)?) ?%? ?$/i.exec(step) ?? [];
      return rate ? {afterDays: days ? Number(days) : null, ratePct: Number(rate)} : null;
    });
