import type {Exchange, PulledPage} from './exchange';

const PAGES_UNDER_WAY = 3;

/**
 * Gives a function that fetches the page after a given one. Where the server has said at which cursors later pages
 * start, some of those travel alongside it.
 */
export function pager(exchange: Exchange, signal?: AbortSignal) {
  const underWay = new Map<string, Promise<PulledPage>>();
  let stops: string[] = [];

  function ask(since: string, until?: string) {
    const coming = underWay.get(since) ?? exchange.pull(since, {until, signal});
    // Its failure is met when its turn comes.
    coming.catch(() => {});
    underWay.set(since, coming);
    return coming;
  }

  return ({since, stops: told}: PulledPage) => {
    stops = told ?? stops.slice(stops[0] === since ? 1 : 0);
    const next = ask(since, stops[0]);
    underWay.delete(since);
    stops.slice(0, PAGES_UNDER_WAY - 1).forEach((stop, place) => ask(stop, stops[place + 1]));
    return next;
  };
}
