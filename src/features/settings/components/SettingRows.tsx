import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useMayManage} from '@/parts/ownerDevice';
import {useCounter} from '@/session/hooks';
import {Row, RowGroup} from '@/ui';
import {singleSettings, type SingleSettingName} from '../singleSettings';
import {SettingSheet} from './SettingSheet';

const LONGEST_BESIDE = 16;

/** A card of settings with their values, and any further rows. For the owner, each opens a sheet. */
export function SettingRows({names, children}: {names: SingleSettingName[]; children?: ReactNode}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {settings} = useCounter();
  const mayManage = useMayManage('manageSettings');
  const [open, setOpen] = useState<SingleSettingName | null>(null);
  const all = useMemo(() => singleSettings(settings, t, format), [format, settings, t]);

  return (
    <>
      <RowGroup>
        {names.map(name => {
          const {shown} = all[name];
          const place = shown.length > LONGEST_BESIDE ? {subtitle: shown} : {value: shown};
          return (
            <Row
              key={name}
              title={t(`settings.field.${name}`)}
              {...place}
              onPress={mayManage ? () => setOpen(name) : undefined}
            />
          );
        })}
        {children}
      </RowGroup>
      {open && <SettingSheet name={open} {...all[open]} onClose={() => setOpen(null)} />}
    </>
  );
}
