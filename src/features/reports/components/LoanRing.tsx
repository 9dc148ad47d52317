import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import {useFormat} from '@/lib/useFormat';
import {useTheme} from '@/theme';
import {Breakdown, Card, Inline, Stack} from '@/ui';
import type {Summary} from '../queries';

/** The open loans, with the overdue ones as a part of them. */
export function LoanRing({active, overdue}: Pick<Summary, 'active' | 'overdue'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useTheme();
  const slices = [
    {value: overdue, color: colors.danger},
    {value: active - overdue, color: colors.accent},
  ];
  return (
    <Card>
      <Inline gap="lg">
        {active > 0 && (
          <View aria-hidden>
            <PieChart
              donut
              radius={40}
              innerRadius={27}
              innerCircleColor={colors.card}
              data={slices.filter(({value}) => value > 0)}
            />
          </View>
        )}
        <Stack grow>
          <Breakdown
            lines={[
              {label: t('reports.figure.active'), value: format.count(active)},
              {
                label: t('reports.figure.overdue'),
                value: format.count(overdue),
                color: overdue > 0 ? 'danger' : 'text',
              },
              active > 0 && {
                label: t('reports.overdueShare'),
                value: format.percent(Math.round((overdue * 1000) / active) / 10),
              },
            ]}
          />
        </Stack>
      </Inline>
    </Card>
  );
}
