import type {Demand} from '@core/permissions';
import {t, type TextKey} from '@/i18n';

/** An action's reason for doing nothing, in words for the person at the counter. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly key: TextKey;
  /** The form field to show it at. */
  readonly field?: string;
  readonly values: Record<string, string | number>;

  constructor(key: TextKey, {field, values = {}}: {field?: string; values?: Record<string, string | number>} = {}) {
    super(key);
    this.key = key;
    this.field = field;
    this.values = values;
  }

  get text(): string {
    return t(this.key, this.values);
  }
}

/** The person lacks a right. The same action goes through once someone who has it approves. */
export class NeedsApproval extends Refusal {
  override name = 'NeedsApproval';
  readonly lacking: Demand;

  constructor(lacking: Demand) {
    super('session.notAllowed');
    this.lacking = lacking;
  }
}
