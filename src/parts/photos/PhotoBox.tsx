import {useState} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCrashReport} from '@/lib/useCrashReport';
import {useServices} from '@/lib/useServices';
import type {PhotoRequest} from '@/services';
import {useShop} from '@/session/hooks';
import {themedStyles} from '@/theme';
import {Icon, Inline, Labelled, Notice, Tap, Text} from '@/ui';
import {Photo} from './Photo';

// These give about 150 KB, and about 400 KB for an ID, whose small print must stay legible.
const SHRINK = {ordinary: {maxSide: 1024, quality: 0.7}, id: {maxSide: 1600, quality: 0.8}};
const SOURCES = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'gallery', icon: 'image-outline'},
] as const;
const TILE = 84;

type Source = PhotoRequest['source'];
type Trouble = `denied.${Source}` | `unavailable.${Source}` | 'notKept';

interface Props {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  kind?: keyof typeof SHRINK;
  max?: number;
  value: string[];
  onChange(photoKeys: string[]): void;
}

function PhotoBox({kind = 'ordinary', max = 1, value, onChange, ...labels}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {photos, otherApps} = useServices();
  const report = useCrashReport();
  const shop = useShop();
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<Trouble | null>(null);

  async function add(source: Source) {
    setBusy(true);
    setTrouble(null);
    try {
      const outcome = await photos.pick({source, ...SHRINK[kind]});
      if (outcome.status === 'picked') {
        onChange([...value, await shop.photos.add(outcome.bytes, outcome.mimeType)]);
      } else if (outcome.status !== 'cancelled') {
        setTrouble(`${outcome.status}.${source}`);
      }
    } catch (error) {
      report(error);
      setTrouble('notKept');
    } finally {
      setBusy(false);
    }
  }

  return (
    <Labelled {...labels}>
      <Inline wrap align="stretch">
        {value.map((key, index) => {
          const label = max > 1 ? `${labels.label} ${index + 1}` : labels.label;
          return (
            <View key={key} style={styles.slot}>
              <Photo photoKey={key} label={label} size={TILE} />
              <Tap
                aria-label={t('photos.remove', {label})}
                hitSlop={8}
                onPress={() => onChange(value.filter(other => other !== key))}
                style={styles.remove}>
                <Icon name="close" size={16} color="onInk" />
              </Tap>
            </View>
          );
        })}
        {value.length < max &&
          SOURCES.map(({source, icon}) => (
            <Tap
              key={source}
              aria-label={`${labels.label}: ${t(`photos.${source}`)}`}
              disabled={busy}
              onPress={() => add(source)}
              style={[styles.slot, styles.source]}>
              <Icon name={icon} size={24} color="accent" />
              <Text variant="caption" weight="medium" color="accent">
                {t(`photos.${source}`)}
              </Text>
            </Tap>
          ))}
      </Inline>
      {trouble && (
        <Notice
          tone="warning"
          message={t(`photos.${trouble}`)}
          actions={[
            trouble.startsWith('denied') && {label: t('photos.openSettings'), onPress: () => otherApps.settings()},
          ]}
        />
      )}
    </Labelled>
  );
}

type Bound<Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** The form holds one key or null; with `max` above one, a list of keys. */
export function FormPhoto<Values extends FieldValues, Output>({control, name, max = 1, ...box}: Bound<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const held: string | string[] | null = field.value;
  return (
    <PhotoBox
      {...box}
      max={max}
      value={[held || []].flat()}
      onChange={keys => field.onChange(max > 1 ? keys : (keys[0] ?? null))}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles(({colors, radius, space}) => ({
  slot: {minWidth: TILE, minHeight: TILE},
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  remove: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
}));
