import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {problemText} from '@/i18n';
import {faded, themedStyles} from '@/theme';
import {Text} from '../basics/Text';
import {Stack} from '../layout/Stack';

export interface LabelProps {
  label: string;
  optional?: boolean;
  hint?: string;
  /** A code under `problems`, or a translated sentence. */
  error?: string;
}

export function FieldError({error}: Pick<LabelProps, 'error'>) {
  return error ? (
    <Text role="alert" variant="small" color="danger">
      {problemText(error)}
    </Text>
  ) : null;
}

export function Labelled({label, optional, hint, error, children}: LabelProps & {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {optional && <Text variant="small" color="muted">{` (${t('common.optional')})`}</Text>}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useBoxStyles = themedStyles(({colors, radius, size, space, fonts}) => ({
  box: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent, boxShadow: `0 0 0 3px ${faded(colors.accent, 0.16)}`},
  wrong: {borderColor: colors.danger, boxShadow: `0 0 0 3px ${faded(colors.danger, 0.1)}`},
  fixed: {backgroundColor: colors.inset, borderColor: colors.border},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 76, paddingVertical: space.md, textAlignVertical: 'top'},
  large: {minHeight: 60, fontFamily: fonts.bold, fontSize: 24},
  long: {fontSize: 18},
  opener: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
  },
  chosen: {flex: 1},
}));
