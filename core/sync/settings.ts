// The settings are one record, so an edit carries every setting. Only those that it changed may count.
import equal from 'fast-deep-equal';
import {isNewer, recordRules, type ShopRecord} from '../records';
import {amended, type Writer} from './writer';

type Settings = ShopRecord<'business'>;
type Read = (version: Settings) => unknown;

interface Edits {
  /** The version that `sent` was made from. */
  base: Settings;
  sent: Settings;
  /** The version that stood when `sent` arrived. */
  standing: Settings;
  history: Settings[];
}

const baseOf = ({basedOn}: Settings, history: Settings[]) => history.find(({actionId}) => actionId === basedOn);

/** Of two edits of one setting the later wins, however often the rest was edited since. */
function settled({base, sent, standing, history}: Edits, read: Read) {
  if (equal(read(sent), read(base))) {
    return read(standing);
  }
  if (equal(read(standing), read(base))) {
    return read(sent);
  }
  const setters = history.filter(one => {
    const before = baseOf(one, history);
    return before && !equal(read(one), read(before)) && equal(read(one), read(standing));
  });
  return read((setters.length > 0 ? setters : [standing]).every(one => isNewer(sent, one)) ? sent : standing);
}

/** What either added or removed. */
function settledList({base, sent, standing}: Edits, read: (version: Settings) => unknown[]) {
  const kept = read(standing).filter(entry => read(sent).includes(entry) || !read(base).includes(entry));
  return [...new Set([...kept, ...read(sent).filter(entry => !read(base).includes(entry))])];
}

function combined(edits: Edits) {
  const {base, sent, standing} = edits;
  const eachOf = (read: (version: Settings) => Record<string, unknown>) =>
    Object.fromEntries(
      Object.keys({...read(standing), ...read(sent)})
        .map(name => [name, settled(edits, version => read(version)[name])] as const)
        .filter(([, value]) => value !== undefined),
    );
  const fields = eachOf(version => version.fields);
  fields.wording = eachOf(version => version.fields.wording);
  for (const name of ['extras', 'categories', 'expenseHeads', 'denominations'] as const) {
    // Apart from the switches, an empty list stands for the usual one.
    const editsList = ({fields: {[name]: list}}: Settings) =>
      !equal(list, base.fields[name]) && (name === 'extras' || list.length > 0);
    const both = settledList(edits, version => version.fields[name]);
    if (editsList(sent) && editsList(standing) && recordRules.business.schema.shape[name].safeParse(both).success) {
      fields[name] = both;
    }
  }
  return fields;
}

/** Returns the version as it was stored. If it had missed other edits, a version that holds them all follows it. */
export function writeSettings({shelf, write, report}: Writer, sent: Settings, wins: boolean) {
  const standing = shelf.get('business', sent.id);
  const history = shelf.historyOf('business', sent.id);
  const base = baseOf(sent, history);
  write(sent, wins);
  if (standing && base && base !== standing) {
    const [winner, loser] = wins ? [sent, standing] : [standing, sent];
    const fields = combined({base, sent, standing, history});
    if (!equal(fields, winner.fields)) {
      report(write(amended({...loser, updatedAt: winner.updatedAt, basedOn: undefined}, fields)));
    }
  }
  return sent;
}
