import {useTranslation} from 'react-i18next';
import {XLSX_TYPE} from '@/documents/workbook';
import {useServices} from '@/lib/useServices';
import {useAttempt} from '@/session/hooks';
import {toast} from '@/ui';

export function useSaveWorkbook(name: string, write: () => Promise<Uint8Array>) {
  const {t} = useTranslation();
  const {files} = useServices();
  return useAttempt<void, string>(async () => files.save(`Pledgewell-${name}.xlsx`, XLSX_TYPE, [await write()]), {
    onDone: place => toast.success(t('moving.savedTo', {place})),
    onFailure: () => toast.error(t('moving.notSaved')),
  });
}
