// Turns what a device sent into actions of checked records. A malformed change spoils only its own action.
import equal from 'fast-deep-equal';
import {z} from 'zod';
import {sentChange} from '../protocol';
import {field, FLAGS, isRecordType, ruleOf, type Change, type RecordType} from '../records';
import {Refusal, refuseUnless} from './refusal';

const MAX_NESTING = 8;
/** How much one record may carry, as JSON text, in fields that this release does not know. */
const MAX_UNKNOWN_LENGTH = 10_000;

/** A change of a type that this release knows. */
export type KnownChange = Change & {type: RecordType};

export interface Action {
  /** As the device spelt it. */
  actionId: string;
  changes: KnownChange[];
  refusal?: Refusal;
}

type Json = Record<string, unknown>;
const isObject = (value: unknown): value is Json => typeof value === 'object' && value !== null;

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** The same checks, several times faster. */
function compiled<Schema extends z.ZodType>(schema: Schema) {
  if (!compiledSchemas.has(schema)) {
    compiledSchemas.set(schema, z.compile(schema));
  }
  return compiledSchemas.get(schema) as Schema;
}

function checkPlain(value: unknown, depth: number) {
  if (isObject(value)) {
    refuseUnless(depth > 0, 'malformed', `fields nest deeper than ${MAX_NESTING} levels`);
    for (const name of Object.keys(value)) {
      // Such as `valueOf`, which would break the code that later compares or prints the record.
      refuseUnless(!(name in Object.prototype), 'malformed', 'a field has a reserved name');
      checkPlain(value[name], depth - 1);
    }
  }
}

/** Puts back what the schema stripped, since a newer release may have written it. Returns its length. */
function keepUnknown(sent: Json, parsed: Json): number {
  let length = 0;
  for (const [name, value] of Object.entries(sent)) {
    const known = parsed[name];
    if (!(name in parsed) && value !== undefined) {
      parsed[name] = value;
      length += name.length + JSON.stringify(value).length;
    } else if (isObject(value) && isObject(known)) {
      length += keepUnknown(value, known);
    }
  }
  return length;
}

function malformed({issues: [issue]}: z.ZodError) {
  return new Refusal('malformed', `${issue?.path.join('.')}: ${issue?.message}`.slice(0, 200));
}

function readFields(type: RecordType, sent: Json, deleted: boolean) {
  checkPlain(sent, MAX_NESTING);
  const parsed = compiled(ruleOf(type).schema).safeParse(sent);
  if (!parsed.success) {
    // A deletion need not repeat the fields: the stored ones stand.
    if (deleted) {
      return {};
    }
    throw malformed(parsed.error);
  }
  refuseUnless(keepUnknown(sent, parsed.data) <= MAX_UNKNOWN_LENGTH, 'malformed', 'unknown fields are too long');
  return parsed.data;
}

function readChange(sent: unknown): KnownChange {
  const parsed = compiled(sentChange).safeParse(sent);
  if (!parsed.success) {
    throw malformed(parsed.error);
  }
  const {type, id, fields, updatedAt, actionId, staffId, approvedBy, basedOn, deleted = false} = parsed.data;
  refuseUnless(isRecordType(type), 'newerType');
  // These two count only when a device sends back what a restored server has lost.
  const {deviceId, flags} = sent as Json;
  return {
    type,
    id,
    fields: readFields(type, fields, deleted),
    updatedAt,
    actionId,
    staffId,
    approvedBy: approvedBy ?? undefined,
    basedOn: (type === 'business' && basedOn) || undefined,
    deleted: deleted || undefined,
    deviceId: deviceId ? field.id.safeParse(deviceId).data : undefined,
    flags: Array.isArray(flags) ? FLAGS.filter(flag => flags.includes(flag)) : undefined,
  };
}

/** In the order of each action's first change. */
export function readActions(changes: readonly unknown[]): Action[] {
  const actions = new Map<string, Action>();
  for (const sent of changes) {
    const actionId = isObject(sent) && typeof sent.actionId === 'string' ? sent.actionId.slice(0, 100) : '';
    const action = actions.get(actionId.toLowerCase()) ?? {actionId, changes: []};
    actions.set(actionId.toLowerCase(), action);
    try {
      const change = readChange(sent);
      const twin = action.changes.find(({id}) => id === change.id);
      if (twin) {
        refuseUnless(equal(twin, change), 'malformed', 'one id twice in an action');
      } else {
        action.changes.push(change);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      action.refusal ??= error;
    }
  }
  return [...actions.values()];
}

/** A declared field that holds an id, a day or other text. An unknown field of that name was never checked. */
export function textOf({type, fields}: KnownChange, name: string) {
  const value = fields[name];
  return typeof value === 'string' && name in ruleOf(type).schema.shape ? value : null;
}
