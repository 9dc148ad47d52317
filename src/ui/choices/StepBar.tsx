import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '@/theme';
import {Icon} from '../basics/Icon';
import {Tap} from '../basics/Tap';
import {Text} from '../basics/Text';
import {useRoom} from '../layout/room';
import {Inline} from '../layout/Stack';

interface Props {
  steps: string[];
  /** From 0. */
  current: number;
  /** Lets a finished step be tapped, to go back to it. */
  onGoTo?(step: number): void;
}

const ROOM_FOR_NAME = 96;

export function StepBar({steps, current, onGoTo}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const allNamed = useRoom() / steps.length >= ROOM_FOR_NAME;
  return (
    <Inline gap="xs" align="stretch">
      {steps.map((label, index) => {
        const reached = index <= current;
        const named = allNamed || index === current;
        const look = [styles.step, named && styles.named, reached && styles.reachedStep];
        const spoken = t('common.step', {number: index + 1, total: steps.length, label});
        const content = (
          <>
            <View style={[styles.number, reached && styles.reachedNumber]}>
              {index < current ? (
                <Icon name="check" size={14} color="onAccent" />
              ) : (
                <Text
                  variant="caption"
                  weight="bold"
                  color={reached ? 'onAccent' : 'muted'}
                  maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              )}
            </View>
            {named && (
              <Text
                variant="caption"
                weight="semibold"
                color={reached ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.3}
                style={styles.label}>
                {label}
              </Text>
            )}
          </>
        );
        return onGoTo && index < current ? (
          <Tap key={label} aria-label={spoken} onPress={() => onGoTo(index)} style={look}>
            {content}
          </Tap>
        ) : (
          <View key={label} accessible role="group" aria-label={named ? undefined : spoken} style={look}>
            {content}
          </View>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles(({colors, size, radius}) => ({
  step: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderTopWidth: 3,
    borderColor: colors.border,
  },
  named: {flex: 1},
  reachedStep: {borderColor: colors.accent},
  number: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  reachedNumber: {backgroundColor: colors.accent},
  label: {flex: 1},
}));
