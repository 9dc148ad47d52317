import {recordRules} from '@core/records';
import {fillIn, quoteOf, type Offer} from '@/features/pledge/form/fillIn';
import {loanSchema} from '@/features/pledge/form/schema';
import {blankItem, blankLoan, goodsIn, type ItemValues, type LoanValues} from '@/features/pledge/form/values';

const offer: Offer = {
  today: '2027-01-31',
  settings: recordRules.business.schema.parse({extras: ['valuation']}),
  metalRate: {date: '2027-01-31', gold: 7_000_00, silver: 0},
  schemes: [],
};

function typed(item: Partial<ItemValues>, loan: Partial<LoanValues> = {}, today = offer.today) {
  const items = [{...blankItem('Gold'), description: 'Bangle', ...item}];
  return fillIn({...blankLoan(), principal: '1,000', items, ...loan}, {...offer, today});
}

const wrongFields = (item: Partial<ItemValues>) =>
  loanSchema
    .safeParse(typed(item))
    .error?.issues.map(issue => issue.path.at(-1))
    .sort();

test.each(['22K', '22 ct', '916', '91.6%'])('a purity of %s values gold as 22K', purity => {
  const [item] = loanSchema.parse(typed({weightG: '10,5', stoneWeightG: '0.5', purity})).items;
  expect(item).toMatchObject({metal: 'gold', purity: '22K', weightG: 10.5, appraisedValue: 64_120_00});
});

test('a typed value stands over the worked one, and a metal with no rate needs one', () => {
  expect(typed({weightG: '10', purity: '22K', appraisedValue: '500'}).items[0].appraisedValue).toBe('500');
  expect(wrongFields({goods: 'silver', weightG: '10', purity: '925'})).toEqual(['appraisedValue']);
});

test('what keeps a value from being worked out is named at its own field', () => {
  expect(wrongFields({weightG: '10', purity: 'good'})).toEqual(['appraisedValue', 'purity']);
  expect(wrongFields({weightG: '10', stoneWeightG: '12', purity: '22K'})).toEqual(['appraisedValue', 'stoneWeightG']);
  expect(wrongFields({weightG: 'ten', stoneWeightG: '1', purity: '22K'})).toEqual(['appraisedValue', 'weightG']);
});

test('a form left open over midnight lends on the new day', () => {
  expect(quoteOf(typed({}))?.state.dueDate).toBe('2027-04-30');
  expect(typed({}, {}, '2027-02-01')).toMatchObject({startDate: '2027-02-01', isOldEntry: false});
});

test("an old loan's fields count only while they are in sight", () => {
  const old = {interestPaidUntil: '2027-01-20', oldNo: 'B17', releaseNow: true};
  expect(typed({}, {...old, startDate: '2027-01-01'})).toMatchObject(old);
  expect(typed({}, {...old, startDate: '2027-01-31'})).toMatchObject({
    interestPaidUntil: '',
    oldNo: '',
    releaseNow: false,
  });
});

test("a category's name suggests its metal", () => {
  expect(['GOLD coins', 'चाँदी', 'Gold-plated', 'Watch'].map(goodsIn)).toEqual(['gold', 'silver', 'other', 'other']);
});
