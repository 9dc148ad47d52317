import {randomUUID} from 'node:crypto';
import {sum} from '@core/money';
import {saveCustomer} from '@/features/customers/actions';
import {createLoan, type NewLoan} from '@/features/pledge/actions';
import type {Shift} from '@/session';
import {loanFile} from '@/store';
import {fillDrawer} from './cash';
import {CUSTOMER_COUNT, inventCustomer} from './customers';
import {byTurn, DAYS_OPEN, type Diary} from './diary';
import {inventItem, type PhotoKeys} from './goods';
import type {BranchName} from './logins';
import {act, type Business} from './opening';
import {roundSum, STORIES, type Story} from './stories';

interface Plan {
  daysAgo: number;
  story: Story;
  branch?: BranchName;
  terms?: Partial<NewLoan>;
}

function plans({schemes}: Business, diary: Diary): Plan[] {
  const usual: Omit<Plan, 'daysAgo'>[] = [
    {story: STORIES.regular},
    {story: STORIES.paysDown},
    {story: STORIES.late},
    {story: STORIES.steady, terms: {schemeId: schemes.monthly}},
    {story: STORIES.brief, terms: {schemeId: schemes.short}},
  ];
  const everyOtherDay = Array.from({length: DAYS_OPEN / 2}, (_, turn): Plan => ({
    ...byTurn(usual, turn),
    daysAgo: turn * 2,
    branch: turn % 3 === 1 ? 'market' : 'main',
  }));
  const fromRegister = {
    startDate: diary.day(DAYS_OPEN + 40),
    interestPaidUntil: diary.day(DAYS_OPEN + 10),
    oldNo: 'B-1182',
  };
  return [
    ...everyOtherDay,
    {daysAgo: DAYS_OPEN, story: STORIES.paysDown, terms: fromRegister},
    {daysAgo: 171, story: STORIES.sold},
    {daysAgo: 163, story: STORIES.forfeited, branch: 'market'},
    {daysAgo: 149, story: STORIES.forfeited},
    // Its notice has run out, so the owner can forfeit it today.
    {daysAgo: 137, story: STORIES.forfeited},
    ...[113, 101, 91, 89, 87].map(daysAgo => ({daysAgo, story: STORIES.late})),
    {daysAgo: 51, story: STORIES.forgiven},
    {daysAgo: 43, story: STORIES.toppedUp},
    {daysAgo: 41, story: STORIES.uncollected},
    {daysAgo: 27, story: STORIES.paysDown},
    {daysAgo: 25, story: STORIES.lostTicket},
    {daysAgo: 21, story: STORIES.held},
    {daysAgo: 19, story: STORIES.brief},
    {daysAgo: 5, story: STORIES.voided},
  ];
}

export function planLending(business: Business, diary: Diary, photos: PhotoKeys) {
  const customerIds: string[] = [];
  const customer = async (clerk: Shift, turn: number) =>
    (customerIds[turn] ??= await act(clerk, saveCustomer, inventCustomer(turn, photos.idCard)));

  for (const [turn, {daysAgo, story, branch = 'main', terms}] of plans(business, diary).entries()) {
    const counter = business.counters[branch];
    const loanId = randomUUID();
    const items = Array.from({length: byTurn([2, 1, 1, 1, 3, 1, 1, 2], turn)}, (_, place) =>
      inventItem(turn + place * 4, daysAgo, photos),
    );
    const principal = roundSum(sum(items.map(item => item.appraisedValue)) * byTurn([0.5, 0.65, 0.4, 0.6], turn));

    diary.on(daysAgo, async () => {
      await fillDrawer(counter.owner, diary.day(daysAgo), principal);
      await act(counter.clerk, createLoan, {
        ...terms,
        id: loanId,
        customerId: await customer(counter.clerk, turn % CUSTOMER_COUNT),
        items,
        principal,
        packet: {packetNo: `P${500 - turn}`, place: `Safe, tray ${1 + (turn % 4)}`},
      });
    });
    for (const [index, [daysAfter, step]] of Object.entries(story).entries()) {
      const stepDaysAgo = daysAgo - Number(daysAfter);
      const method = byTurn(['cash', 'cash', 'bank', 'cash', 'cash', 'card', 'cash'] as const, turn + index);
      diary.on(stepDaysAgo, async () => {
        const file = await loanFile(business.db, loanId);
        return file && step({...counter, loanId, file, method, today: diary.day(stepDaysAgo)});
      });
    }
  }
}
