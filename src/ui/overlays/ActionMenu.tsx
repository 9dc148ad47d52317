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
  /** In a long menu, the items of one group share a card. */
  group?: string;
  onPress(): unknown;
}

type Props = Pick<SheetProps, 'open' | 'onClose' | 'title' | 'subtitle'> & {items: Optional<MenuItem>[]};

export function ActionMenu({items, ...sheet}: Props) {
  const offered = present(items);
  function choose({onPress}: MenuItem) {
    sheet.onClose();
    // The menu's window goes first, or its closing would take the focus from a sheet that the action opens.
    requestAnimationFrame(() => onPress());
  }
  return (
    <Sheet {...sheet}>
      {[...new Set(offered.map(item => item.group))].map((group = '') => (
        <RowGroup key={group}>
          {offered
            .filter(item => (item.group ?? '') === group)
            .map(item => (
              <Row
                key={item.label}
                title={item.label}
                subtitle={item.hint}
                icon={item.icon}
                color={item.danger ? 'danger' : 'text'}
                chevron={false}
                onPress={() => choose(item)}
              />
            ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
