import {useTranslation} from 'react-i18next';
import {useServices} from '@/lib/useServices';
import type {PrinterTrouble} from '@/services';
import {Notice} from '@/ui';

export function PrinterTroubleNotice({trouble}: {trouble: PrinterTrouble}) {
  const {t} = useTranslation();
  const {otherApps} = useServices();
  return (
    <Notice
      tone="warning"
      message={t(`paper.trouble.${trouble}`)}
      actions={[trouble === 'denied' && {label: t('paper.trouble.openSettings'), onPress: () => otherApps.settings()}]}
    />
  );
}
