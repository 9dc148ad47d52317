// The reply to a pull. Its versions stay text, since parsing them would cost more than sending them.
import {cursorOf} from './cursor';

export interface Page {
  /** The reply's `changes` and `history`. */
  versions: Buffer;
  isEmpty: boolean;
  stamp: number;
  more: boolean;
  remaining?: number;
  stops?: number[];
  after?: number;
  epoch: string;
}

const COMMA = Buffer.from(',');

export function listsOf(versions: {current: boolean; json: Buffer}[]): Pick<Page, 'versions' | 'isEmpty'> {
  const parts: Buffer[] = [];
  for (const name of ['changes', 'history']) {
    parts.push(Buffer.from(`"${name}":[`));
    const own = versions.filter(({current}) => current === (name === 'changes'));
    own.forEach(({json}, place) => (place === 0 ? parts.push(json) : parts.push(COMMA, json)));
    parts.push(Buffer.from('],'));
  }
  return {versions: Buffer.concat(parts), isEmpty: versions.length === 0};
}

/** The body of a `pullReply`. Phones count on the lists coming first, and `since` next. */
export function pageJson({versions, stamp, more, remaining, stops, after, epoch}: Page, now: number) {
  const rest = JSON.stringify({
    since: cursorOf(stamp),
    more,
    remaining,
    stops: stops?.map(cursorOf),
    after: after && cursorOf(after),
    epoch,
    serverTime: new Date(now).toISOString(),
  });
  return Buffer.concat([Buffer.from('{'), versions, Buffer.from(rest.slice(1))]);
}
