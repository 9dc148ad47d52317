// What a register's columns can mean, and the headings that shops give them.
import {fold, vocabulary, type Cell} from './sheet';

/** Spelled as `shorten` leaves them. Where two headings of a file mean the same, the one listed first wins. */
const HEADINGS = {
  oldNo:
    'loan no|pledge no|ticket no|pawn ticket no|pawn no|girvi no|gl no|loan id|pledge id|old no|old ticket no|ticket|pawn ticket|bill no|account no|ac no|loan ac no|receipt no|ref no|ref|लोन no|ऋण no|गिरवी no|टिकट no|पर्ची no|पुराना no|रसीद no|खाता no|बिल no',
  branch: 'branch|branch name|branch code|शाखा|शाखा नाम',
  startDate:
    'start date|loan date|pledge date|pawn date|girvi date|date of loan|date of pledge|issue date|ticket date|bill date|pledged on|date|लोन date|ऋण date|गिरवी date|शुरू date',
  name: 'customer name|party name|borrower name|pledger name|pawner name|client name|name of customer|name of party|name of pawner|name of borrower|customer|party|borrower|pledger|pledgor|pawner|client|full name|name|name address|name and address|ग्राहक नाम|पार्टी नाम|ग्राहक|पार्टी|नाम',
  phone: 'phone|phone no|customer phone|customer phone no|phone 1|contact no|contact|whatsapp|whatsapp no|संपर्क|संपर्क no',
  contactPhone:
    'contact phone|shared phone|alternate phone|alternate phone no|alternate no|alt phone|phone 2|दूसरा phone',
  customerNo: 'customer no|customer id|customer code|party code|client id|ग्राहक no',
  relativeName:
    'relative|relative name|relatives name|father name|fathers name|husband name|husbands name|father husband name|fathers husbands name|father or husband|father|guardian|so|wo|so wo|so wo do|so do wo|co|पिता नाम|पति नाम|पिता पति नाम|पिता या पति|पिता',
  address: 'address|customer address|addr|residence|पता',
  place: 'village or area|village|town|city|area|place|locality|गाँव या इलाका|गाँव|गांव|शहर|मोहल्ला|गाँव या मोहल्ला',
  idType: 'id type|id proof type|proof type|id proof|पहचान पत्र प्रकार|पहचान पत्र',
  idNumber:
    'id no|id proof no|proof no|aadhaar no|aadhar no|aadhaar|aadhar|pan no|pan|पहचान पत्र no|आधार no|आधार|पहचान no',
  description:
    'item|items|item description|item name|item details|description|description of articles|particulars|article|articles|ornament|ornaments|jewel|jewels|jewellery|goods|pledged item|pledged items|collateral|details|सामान|वस्तु|विवरण|सामान विवरण|गहना|गहने|जेवर|आभूषण',
  category: 'category|item category|item type|श्रेणी',
  metal: 'metal|metal type|धातु',
  weight: 'gross weight|weight|gr weight|g weight|total weight|item weight|grams|gms|कुल वजन|वजन|तौल',
  netWeight: 'net weight|n weight|शुद्ध वजन',
  stoneWeight: 'stone weight|less weight|नग वजन',
  purity: 'purity|karat|carat|kt|touch|fineness|शुद्धता|कैरेट|टंच',
  value:
    'appraised value|item value|estimated value|market value|valuation|appraisal|value|आँकी कीमत|कीमत|मूल्य|आँकी गई कीमत',
  brand: 'brand|make|ब्रांड',
  model: 'model|मॉडल',
  serial: 'serial or imei|imei|imei no|item serial|सीरियल या imei',
  principal:
    'loan amount|amount lent|principal|principal amount|principle|principle amount|pledge amount|pawn amount|amount of loan|amount given|amount|लोन राशि|ऋण राशि|मूलधन|मूल राशि|राशि',
  principalOwed:
    'principal owed|principal still owed|principal outstanding|outstanding principal|principal balance|balance principal|principal due|outstanding|outstanding amount|loan balance|balance amount|balance|bal|बाकी मूलधन|बाकी राशि|बाकी',
  rate: 'interest rate|rate of interest|roi|rate|interest|ब्याज दर|दर|ब्याज',
  termMonths: 'term|loan term|tenure|period|loan period|duration|अवधि|मियाद',
  dueDate: 'due date|due on|maturity date|maturity|expiry date|expiry|देय date',
  paidUntil:
    'interest paid up to|interest paid until|interest paid till|interest paid to|interest paid up to date|interest up to|paid up to|paid up to date|paid until|paid till|ब्याज जमा तक|ब्याज कब तक जमा|जमा तक',
  status: 'status|loan status|open closed|स्थिति',
  closedOn:
    'closed on|closed date|close date|closing date|release date|released on|released date|date of release|redeemed on|redemption date|date of redemption|बंद होने date|छुड़ाने date|वापसी date',
  released: 'released|redeemed|closed|छुड़ाया',
  packetNo: 'packet no|packet|bag no|पैकेट no|पैकेट',
  keptAt: 'kept at|storage place|storage|locker|locker no|shelf|रखने जगह|लॉकर',
  splitMode: 'interest split|split|ब्याज बँटवारा',
  counting: 'interest counting|counting|ब्याज गिनती',
  blockDays: 'block days|खंड दिन',
  minimumDays: 'minimum days|min days|न्यूनतम दिन|कम से कम दिन',
  firstMonthInAdvance: 'first month in advance|पहला महीना अग्रिम',
  rateSteps: 'rate steps|दर चरण',
  roundDownTo: 'round down to|राउंड डाउन',
  renewedOn: 'last renewal|last renewed on|पिछला नवीनीकरण',
  fixedOn: 'last fixing|interest fixed on|पिछले हिसाब date',
  carried: 'carried interest|interest carried|पिछला बाकी ब्याज',
};

export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];
/** Where each column stands in the file, counted from 0. */
export type ColumnPlaces = Partial<Record<Column, number>>;

const columnNamed = vocabulary(HEADINGS);
const usualWord = vocabulary({
  no: 'number|num|nr|नंबर|नम्बर|नं|संख्या|क्रमांक',
  date: 'dt|तारीख|दिनांक|तिथि',
  phone: 'mobile|mob|cell|cellphone|ph|tel|telephone|मोबाइल|फोन',
  amount: 'amt',
  weight: 'wt|wgt',
  interest: 'int|intt',
  customer: 'cust',
  description: 'desc',
  राशि: 'रकम',
  बाकी: 'बकाया|शेष',
});

const MONTHLY = / (p m|pm|per month|per mensem|a month|monthly|month|मासिक|प्रति माह|माहवार|माह)(?= )/;
const YEARLY = / (p a|pa|per annum|per year|a year|annual|annually|yearly|year|वार्षिक|सालाना|प्रति वर्ष)(?= )/;
const UNITS =
  / (in|rs|inr|rupees|usd|php|g|gm|gms|grams?|kg|mg|pct|percent|months|dd|mm|yy|yyyy|रु|रुपये|ग्राम|महीने|में)(?= )/g;

const shorten = (heading: Cell) =>
  fold(String(heading).replace('#', ' no '))
    .split(' ')
    .filter(word => !/^(the|का|की|के)$/.test(word))
    .map(word => usualWord(word)?.meaning ?? word)
    .filter((word, index, words) => word !== words[index - 1])
    .join(' ');

const withoutUnits = (words: string) => ` ${words} `.replace(MONTHLY, '').replace(YEARLY, '').replace(UNITS, '').trim();

export const isOnlyUnit = (cell: Cell) => withoutUnits(fold(cell)) === '';

export function periodIn(cell: Cell): 'monthly' | 'yearly' | undefined {
  const words = ` ${fold(cell).replace(/\d/g, ' ')} `;
  if (MONTHLY.test(words)) {
    return 'monthly';
  }
  return YEARLY.test(words) ? 'yearly' : undefined;
}

function guessColumn(heading: Cell) {
  const words = shorten(heading);
  // "Interest (Rs)" is an amount, and no rate.
  const isMoney = /[₹$]|\b(rs|inr|rupees)\b/i.test(String(heading));
  const guess = columnNamed(words) ?? columnNamed(withoutUnits(words));
  if (guess?.meaning !== 'rate') {
    return guess;
  }
  // Beside "Interest %", a bare "Rate" is the price of gold.
  return isMoney ? undefined : {...guess, rank: String(heading).includes('%') ? -1 : guess.rank};
}

export function guessColumns(headings: readonly Cell[]): ColumnPlaces {
  const places: ColumnPlaces = {};
  const ranks = new Map<Column, number>();
  headings.forEach((heading, place) => {
    const guess = guessColumn(heading);
    if (guess && guess.rank < (ranks.get(guess.meaning) ?? Infinity)) {
      places[guess.meaning] = place;
      ranks.set(guess.meaning, guess.rank);
    }
  });
  return places;
}
