import {RowGroup} from '../layout/Card';
import {Row} from '../layout/Row';
import type {IconName} from '../basics/Icon';
import {present, type Optional} from '@/lib/present';
import {Sheet, type SheetProps} from './Sheet';

export interface MenuItem {
  label: string;
  icon?: IconName;
  hint?: string;
  danger?: boolean;
  onPress(): unknown;
}

type Props = Pick<SheetProps, 'open' | 'onClose' | 'title' | 'subtitle'> & {items: Optional<MenuItem>[]};

export function ActionMenu({items, ...sheet}: Props) {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {present(items).map(({label, icon, hint, danger, onPress}) => (
          <Row
            key={label}
            title={label}
            subtitle={hint}
            icon={icon}
            color={danger ? 'danger' : 'text'}
            chevron={false}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
