import {useTranslation} from 'react-i18next';
import type {ShopRecord} from '@core/records';
import {Avatar, Row, RowGroup} from '@/ui';

export function PeopleList({people, onPick}: {people: ShopRecord<'staff'>[]; onPick(staffId: string): void}) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {people.map(({id, fields}) => (
        <Row
          key={id}
          leading={<Avatar name={fields.name} />}
          title={fields.name}
          subtitle={t(`auth.role.${fields.role}`)}
          onPress={() => onPick(id)}
        />
      ))}
    </RowGroup>
  );
}
