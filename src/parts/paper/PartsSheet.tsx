import {useTranslation} from 'react-i18next';
import type {PaperDocument, Part} from '@/documents';
import {Row, RowGroup, Sheet} from '@/ui';

interface Props {
  outlet: 'share' | 'print';
  parts: Part[];
  onPick(part: PaperDocument): unknown;
  onClose(): void;
}

export function PartsSheet({outlet, parts, onPick, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={t(`paper.parts.${outlet}`)} subtitle={t('paper.parts.hint')} onClose={onClose}>
      <RowGroup>
        {parts.map(({name, lines, document}) => (
          <Row key={name} title={name} subtitle={lines} onPress={() => onPick(document)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
