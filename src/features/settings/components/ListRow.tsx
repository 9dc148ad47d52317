import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import {useCounter} from '@/session/hooks';
import {Row} from '@/ui';
import {entriesOf, type ListName} from '../listSettings';

export function ListRow({name}: {name: ListName}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {length} = entriesOf(name, useCounter().settings);
  return (
    <Row
      title={t(`settings.field.${name}`)}
      value={String(length)}
      onPress={() => routes.navigate('SettingList', {name})}
    />
  );
}
