// One row of a loan register, as typed values.
import {field, schemeTerms} from '../records';
import {readPerson} from './customers';
import {GRAMS, MONTHS} from './numberCells';
import {within, type RowReader} from './rowReader';
import {countingNamed, metalNamed, readRateSteps, splitNamed, statusNamed, yesOrNo} from './words';

/** What holds for the whole loan, by column. Null where the row does not say. */
function readTerms(reader: RowReader) {
  const {blockDays, minimumDays, rateSteps, roundDownTo} = schemeTerms.shape;
  return {
    startDate: reader.day('startDate'),
    rate: reader.monthlyRate(),
    termMonths: reader.measure('termMonths', MONTHS, field.termMonths),
    dueDate: reader.day('dueDate', true),
    // A fixing can charge a whole month ahead, which paying it then covers.
    paidUntil: reader.day('paidUntil', reader.cell('fixedOn') !== ''),
    status: reader.word('status', statusNamed, 'unknownStatus'),
    closedOn: reader.day('closedOn'),
    // Under "Released", some shops write yes or no and others the date.
    released: /\d{2}/.test(String(reader.cell('released'))) ? reader.day('released') : reader.word('released', yesOrNo),
    splitMode: reader.word('splitMode', splitNamed),
    counting: reader.word('counting', countingNamed),
    blockDays: reader.count('blockDays', blockDays),
    minimumDays: reader.count('minimumDays', minimumDays),
    firstMonthInAdvance: reader.word('firstMonthInAdvance', yesOrNo),
    rateSteps: reader.read('rateSteps', cell => within(rateSteps, {value: readRateSteps(cell)})),
    roundDownTo: reader.count('roundDownTo', roundDownTo),
    renewedOn: reader.day('renewedOn'),
    fixedOn: reader.day('fixedOn'),
    carried: reader.signedAmount('carried'),
  };
}

function readItem(reader: RowReader) {
  const gross = reader.measure('weight', GRAMS, field.weightG);
  const net = reader.measure('netWeight', GRAMS, field.weightG);
  const stones = reader.measure('stoneWeight', GRAMS, field.weightG);
  const metal = reader.text('metal', 60);
  if (gross && Math.max(net ?? 0, stones ?? 0) > gross) {
    reader.report('tooLarge', (net ?? 0) > gross ? 'netWeight' : 'stoneWeight');
  }
  return {
    description: reader.text('description'),
    category: reader.text('category', 60) || metal,
    appraisedValue: reader.amount('value') || null,
    weightG: gross || (net ? Number((net + (stones ?? 0)).toFixed(3)) : null),
    stoneWeightG: stones ?? (gross && net ? Number((gross - net).toFixed(3)) : null),
    purity: reader.text('purity', 20) || null,
    metal: metalNamed(metal)?.meaning ?? null,
    brand: reader.text('brand', 60),
    model: reader.text('model', 60),
    serial: reader.reference('serial'),
  };
}

export const readEntry = (reader: RowReader) => ({
  reader,
  oldNo: reader.reference('oldNo'),
  branch: reader.text('branch'),
  person: readPerson(reader),
  principal: reader.amount('principal', field.positiveMoney),
  principalOwed: reader.amount('principalOwed'),
  terms: readTerms(reader),
  item: readItem(reader),
  packetNo: reader.reference('packetNo'),
  keptAt: reader.text('keptAt'),
});

export type Entry = ReturnType<typeof readEntry>;
/** The rows of one loan. */
export type LoanEntries = [Entry, ...Entry[]];
