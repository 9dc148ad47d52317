import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {useFormat} from '@/lib/useFormat';
import {themedStyles, useTheme} from '@/theme';
import {Card, Inline, Segments, Stack, Text} from '@/ui';
import {partName, stepFor} from '../periods';
import type {Summary} from '../queries';

const SERIES = ['interest', 'lent', 'recovered'] as const;
const AXIS_WIDTH = 56;
const AXIS_GROWTH = 1.3;
const STEP_HEIGHT = 36;
const MOST_STEPS = 4;
const WIDEST_BAR = 36;

/** A round amount, of which a few steps span this much. */
function axisStep(span: number) {
  const least = Math.max(span / MOST_STEPS, 100);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find(times => times * power >= least) ?? 10);
}

export function TrendChart({scope, parts}: Pick<Summary, 'scope' | 'parts'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const {colors, type} = useTheme();
  const [series, setSeries] = useState<(typeof SERIES)[number]>('interest');
  const [width, setWidth] = useState(0);
  // The library's labels follow the phone's text size without limit, so their own size takes the excess back.
  const {fontScale} = useWindowDimensions();
  const growth = Math.min(fontScale, AXIS_GROWTH);
  const axisWidth = AXIS_WIDTH * growth;
  const axisType = {fontSize: (type.caption.fontSize * growth) / fontScale};

  const bars = parts.map(part => ({name: partName(format, stepFor(scope), part), value: part[series]}));
  const values = bars.map(bar => bar.value);
  // A void can make a day negative.
  const [high, low] = [Math.max(0, ...values), Math.min(0, ...values)];
  const step = axisStep(high - low);
  const [above, below] = [Math.max(1, Math.ceil(high / step)), Math.ceil(Math.abs(low) / step)];
  const slot = (width - axisWidth) / bars.length;
  const barWidth = Math.min(slot * 0.64, WIDEST_BAR);
  const spoken = bars.filter(bar => bar.value !== 0).map(bar => `${bar.name} ${format.money(bar.value)}`);
  const named = bars.length <= 3 ? bars : [...bars.slice(0, 1), ...bars.slice(-1)];

  return (
    <Card>
      <Stack>
        <Segments
          label={t('reports.chart.shows')}
          options={SERIES.map(value => ({value, label: t(`reports.chart.${value}`)}))}
          value={series}
          onChange={setSeries}
        />
        {spoken.length === 0 ? (
          <Text color="muted" align="center" style={styles.nothing}>
            {t('books.nothing')}
          </Text>
        ) : (
          <View
            accessible
            role="img"
            aria-label={`${t(`reports.chart.${series}`)}: ${spoken.join(', ')}`}
            style={styles.chart}
            onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
            {width > 0 && (
              <BarChart
                key={`${series} ${width} ${values}`}
                data={values.map(value => ({value, frontColor: value < 0 ? colors.danger : colors.accent}))}
                width={width - axisWidth}
                barWidth={barWidth}
                spacing={slot - barWidth}
                initialSpacing={(slot - barWidth) / 2}
                endSpacing={0}
                barBorderTopLeftRadius={4}
                barBorderTopRightRadius={4}
                stepHeight={STEP_HEIGHT}
                stepValue={step}
                noOfSections={above}
                maxValue={above * step}
                noOfSectionsBelowXAxis={below}
                mostNegativeValue={-below * step}
                formatYLabel={label => format.shortMoney(Math.round(Number(label)))}
                yAxisLabelWidth={axisWidth}
                yAxisTextStyle={[styles.axis, axisType]}
                yAxisThickness={0}
                xAxisColor={colors.outline}
                xAxisLabelsHeight={0}
                rulesType="solid"
                rulesColor={colors.border}
                disableScroll
                disablePress
              />
            )}
            <Inline wrap justify={bars.length <= 3 ? 'space-around' : 'space-between'} style={{marginLeft: axisWidth}}>
              {named.map(({name}) => (
                <Text key={name} variant="caption" color="muted">
                  {name}
                </Text>
              ))}
            </Inline>
          </View>
        )}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({colors, space, fonts}) => ({
  chart: {overflow: 'hidden'},
  axis: {fontFamily: fonts.regular, color: colors.muted},
  nothing: {paddingVertical: space.xxl},
}));
