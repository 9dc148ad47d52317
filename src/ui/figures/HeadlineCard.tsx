import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {faded, themedStyles} from '@/theme';
import {IconButton} from '../basics/IconButton';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {Gradient} from '../layout/Gradient';
import {present, type Optional} from '@/lib/present';
import {BigFigure} from './BigFigure';
import type {Figure} from './FigureTiles';

export const HIDDEN_FIGURE = '••••';

type Size = 'main' | 'large' | 'body';

function FigureView({label, value, note, onPress, size, hidden}: Figure & {size: Size; hidden?: boolean}) {
  const styles = useStyles();
  const main = size === 'main';
  const shown = hidden ? HIDDEN_FIGURE : value;
  const content = (
    <>
      <Text variant={main ? 'small' : 'caption'} weight="medium" color="onAccent" style={main && styles.mainLabel}>
        {label}
      </Text>
      {main ? (
        <BigFigure color="onAccent">{shown}</BigFigure>
      ) : (
        <Text variant={size} weight="bold" color="onAccent" tabular>
          {shown}
        </Text>
      )}
      {note ? (
        <Text variant="caption" color="onAccent">
          {note}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.figure}>
      {content}
    </Tap>
  ) : (
    <View accessible style={styles.figure}>
      {content}
    </View>
  );
}

interface Props extends Figure {
  figures?: Optional<Figure>[];
  hidden?: boolean;
  /** Adds the eye that hides the figures from a customer. */
  onToggleHidden?(): void;
}

export function HeadlineCard({figures = [], hidden, onToggleHidden, ...main}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const letters = present(figures).reduce((count, {value}) => count + value.length, 0);
  return (
    <Gradient style={styles.card}>
      <View style={styles.ring} />
      <FigureView size="main" hidden={hidden} {...main} />
      {figures.length > 0 && (
        <View style={styles.figures}>
          {present(figures).map(figure => (
            <FigureView key={figure.label} size={letters > 26 ? 'body' : 'large'} hidden={hidden} {...figure} />
          ))}
        </View>
      )}
      {onToggleHidden && (
        <View style={styles.eye}>
          <IconButton
            variant="plain"
            color="onAccent"
            icon={hidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(hidden ? 'common.showFigures' : 'common.hideFigures')}
            onPress={onToggleHidden}
          />
        </View>
      )}
    </Gradient>
  );
}

const useStyles = themedStyles(({colors, space, size, radius, dark}) => ({
  card: {gap: space.md, padding: space.lg, paddingBottom: space.md, borderRadius: 20, overflow: 'hidden'},
  ring: {
    position: 'absolute',
    top: -64,
    right: -48,
    width: 190,
    height: 190,
    borderRadius: radius.pill,
    borderWidth: 26,
    borderColor: faded(dark ? colors.white : colors.black, 0.1),
  },
  figure: {flexGrow: 1, minHeight: size.target, justifyContent: 'center'},
  mainLabel: {marginRight: space.xxl},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs},
  eye: {position: 'absolute', top: 2, right: space.xs},
}));
