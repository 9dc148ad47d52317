import {DAY_MS} from '@core/dates';
import {t} from '@/i18n';

const MINUTE = {name: 'minutes', ms: 60_000} as const;
const UNITS = [{name: 'days', ms: DAY_MS}, {name: 'hours', ms: 3_600_000}, MINUTE] as const;

/** "3 days ahead" */
export function clockErrorText(errorMs: number) {
  const size = Math.abs(errorMs);
  const unit = UNITS.find(({ms}) => size >= ms - MINUTE.ms) ?? MINUTE;
  const span = t(`sync.clock.${unit.name}`, {count: Math.round(size / unit.ms)});
  return t(errorMs > 0 ? 'sync.clock.ahead' : 'sync.clock.behind', {span});
}
