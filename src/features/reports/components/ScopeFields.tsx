import {useTranslation} from 'react-i18next';
import {addMonths, earlierOf, laterOf} from '@core/dates';
import {branchOptions} from '@/parts/shopChoices';
import {useCounter} from '@/session/hooks';
import {DayBox, FilterChips, Pair} from '@/ui';
import {financialYear, financialYearName, presetPeriod, PRESETS} from '../periods';
import {ALL_BRANCHES, type ScopeChoice} from '../useScope';

const YEARS_OFFERED = 8;

export function RangeFields({scope: {from, to}, when, setWhen}: ScopeChoice) {
  const {t} = useTranslation();
  const {today, settings} = useCounter();
  const firstMonth = settings.financialYearStartMonth;
  const options = PRESETS.map(value => ({
    value,
    label: t(`reports.preset.${value}`, {
      year: financialYearName(presetPeriod(value, today, firstMonth).from, firstMonth),
    }),
  }));
  return (
    <>
      <FilterChips
        label={t('reports.period')}
        options={options}
        value={typeof when === 'string' ? when : null}
        onChange={setWhen}
      />
      <Pair>
        <DayBox
          label={t('reports.from')}
          value={from}
          latest={today}
          onChange={day => day && setWhen({from: day, to: laterOf(day, to)})}
        />
        <DayBox
          label={t('reports.to')}
          value={to}
          latest={today}
          onChange={day => day && setWhen({from: earlierOf(from, day), to: day})}
        />
      </Pair>
    </>
  );
}

export function DayField({scope, setWhen}: ScopeChoice) {
  const {t} = useTranslation();
  const {today} = useCounter();
  return (
    <DayBox
      label={t('reports.day')}
      value={scope.to}
      latest={today}
      onChange={day => day && setWhen({from: day, to: day})}
    />
  );
}

export function YearChips({scope, setWhen}: ScopeChoice) {
  const {t} = useTranslation();
  const {today, settings} = useCounter();
  const firstMonth = settings.financialYearStartMonth;
  const options = Array.from({length: YEARS_OFFERED}, (_, back) => {
    const {from} = financialYear(addMonths(today, -12 * back), firstMonth);
    return {value: from, label: financialYearName(from, firstMonth)};
  });
  return (
    <FilterChips
      label={t('reports.financialYear')}
      options={options}
      value={scope.from}
      onChange={from => setWhen({from, to: earlierOf(financialYear(from, firstMonth).to, today)})}
    />
  );
}

export function BranchChips({place, setPlace}: ScopeChoice) {
  const {t} = useTranslation();
  const own = branchOptions(useCounter());
  if (own.length < 2) {
    return null;
  }
  const options = [{value: ALL_BRANCHES, label: t('reports.allBranches')}, ...own];
  return <FilterChips label={t('books.column.branch')} options={options} value={place} onChange={setPlace} />;
}
