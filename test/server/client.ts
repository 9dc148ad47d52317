// A plain HTTP client that knows only the documented contract, and sends the least fields of each type.
import {randomInt, randomUUID} from 'node:crypto';

interface Address {
  url: string;
  codeFor(email: string): string | Promise<string>;
  clock?: {now(): number};
}

export async function call(server: {url: string}, method: string, path: string, body?: any, token?: string) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {...(isJson && {'content-type': 'application/json'}), ...(token && {authorization: `Bearer ${token}`})},
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : undefined;
  return {status: response.status, headers: response.headers, bytes, body: json, code: json?.error?.code};
}

export const newEmail = () => `${randomUUID()}@example.com`;

export async function mailedCode(server: Address, email: string) {
  await call(server, 'POST', '/auth/request', {email});
  return server.codeFor(email);
}

export interface Draft {
  type: string;
  id: string;
  fields: any;
  deleted?: boolean;
}
export const draft = (type: string, fields: object, id: string = randomUUID()): Draft => ({type, id, fields});
export const edited = ({type, id, fields}: Draft, changes: object) => draft(type, {...fields, ...changes}, id);
export const jpeg = (text: string) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(text)]);

export class Client {
  constructor(
    public server: Address,
    public session: any,
    public email = '',
  ) {}

  static async signIn(server: Address, email = newEmail(), facts = {}) {
    const {body} = await call(server, 'POST', '/auth/verify', {email, code: await mailedCode(server, email), ...facts});
    return new Client(server, body, email);
  }

  call = (method: string, path: string, body?: any) => call(this.server, method, path, body, this.session.accessToken);
  instant = (aheadMs = 0) => new Date((this.server.clock ?? Date).now() + aheadMs).toISOString();
  day = (aheadDays = 0) => this.instant(aheadDays * 86_400_000).slice(0, 10);
  push = (changes: any[]) => this.call('POST', '/sync', {changes});

  action(drafts: Draft[], provenance = {}) {
    const shared = {actionId: randomUUID(), staffId: this.session.staffId, updatedAt: this.instant(), ...provenance};
    return drafts.map(one => ({...one, ...shared}));
  }

  /** Pushes one action. `outcome` is its refusal code, or else its status. */
  async save(drafts: Draft | Draft[], provenance = {}) {
    const {status, body} = await this.push(this.action([drafts].flat(), provenance));
    const [result] = body.results;
    return {http: status, outcome: result.code ?? result.status, reason: result.reason, records: body.records};
  }

  /** Saves what a test only sets up, and returns the first record. */
  async add(drafts: Draft | Draft[], provenance = {}) {
    const {outcome, reason} = await this.save(drafts, provenance);
    if (outcome !== 'accepted') {
      throw new Error(`${outcome}: ${reason}`);
    }
    return [drafts].flat()[0]!;
  }

  async pull(since = '') {
    const pages = [];
    do {
      pages.push((await this.call('GET', `/sync?since=${pages.at(-1)?.since ?? since}`)).body);
    } while (pages.at(-1).more);
    const all = (name: string): any[] => pages.flatMap(page => page[name]);
    return {pages, changes: all('changes'), history: all('history'), since: pages.at(-1).since, epoch: pages[0].epoch};
  }

  stored = async ({id}: {id: string}) => (await this.pull()).changes.find(change => change.id === id);

  upload(photo: Buffer, key?: string) {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(photo)], {type: 'image/jpeg'}), 'photo.jpg');
    if (key) {
      form.append('key', key);
    }
    return this.call('POST', '/media', form);
  }

  /** A counter device, with a new member of staff at work on it. */
  async counter(branchId = this.session.branchId, staffFields = {}) {
    const clerk = await this.add(draft('staff', {branchId, name: 'Clerk', role: 'staff', ...staffFields}));
    const {code} = (await this.call('POST', '/devices/pairings', {branchId})).body;
    const {body} = await call(this.server, 'POST', '/auth/pair', {code});
    return Object.assign(new Client(this.server, {...body, staffId: clerk.id}), {clerk});
  }

  customer = (fields = {}) => draft('customer', {name: 'Ravi Menon', phone: `9${randomInt(1e8, 1e9)}`, ...fields});

  /** A loan with its item and, unless `customerId` is given, a new customer. */
  pledge(fields: any = {}) {
    const customer = this.customer();
    const loan = draft('loan', {
      branchId: this.session.branchId,
      customerId: customer.id,
      principal: 1_000_000,
      ratePct: 2,
      startDate: this.day(),
      termMonths: 3,
      splitMode: 'value',
      provisionalNo: `MAIN-00001-${this.session.deviceSuffix}`,
      ...fields,
    });
    const item = draft('item', {loanId: loan.id, description: 'Chain', category: 'Gold', appraisedValue: 2_000_000});
    return (fields.customerId ? [loan, item] : [loan, item, customer]) as [Draft, Draft, Draft];
  }

  payment = (loan: Draft, fields = {}) =>
    draft('payment', {
      loanId: loan.id,
      amount: 50_000,
      method: 'cash',
      date: this.day(),
      paidAt: this.instant(),
      provisionalNo: `MAIN-R00001-${this.session.deviceSuffix}`,
      ...fields,
    });

  event = (type: string, loan: Draft, fields = {}) =>
    draft(type, {loanId: loan.id, date: this.day(), madeAt: this.instant(), ...fields});

  entry = (fields = {}) =>
    draft('ledgerEntry', {
      branchId: this.session.branchId,
      date: this.day(),
      direction: 'out',
      amount: 2000,
      reason: 'Tea',
      ...fields,
    });
}
