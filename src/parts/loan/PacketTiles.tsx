import {useTranslation} from 'react-i18next';
import {FigureTiles} from '@/ui';

/** Where to find the goods. */
export function PacketTiles({packetNo, place}: {packetNo: string; place: string}) {
  const {t} = useTranslation();
  return packetNo || place ? (
    <FigureTiles
      figures={[
        packetNo && {label: t('loans.items.packet'), value: packetNo},
        place && {label: t('loans.items.place'), value: place},
      ]}
    />
  ) : null;
}
