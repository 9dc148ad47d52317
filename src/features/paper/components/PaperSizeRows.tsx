import {useTranslation} from 'react-i18next';
import {RECEIPT_SIZES} from '@/documents';
import {usePaperSetup} from '@/parts/paper';
import {CheckRow, RowGroup} from '@/ui';

export function PaperSizeRows({onChosen}: {onChosen?(): void}) {
  const {t} = useTranslation();
  const {setup, change} = usePaperSetup();
  return (
    <RowGroup>
      {RECEIPT_SIZES.map(size => (
        <CheckRow
          key={size}
          single
          title={t(`paper.size.${size}`)}
          checked={size === setup.size}
          onChange={() => change({size}).then(onChosen)}
        />
      ))}
    </RowGroup>
  );
}
