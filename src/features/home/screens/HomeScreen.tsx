import {useCounter} from '@/session/hooks';
import {Page} from '@/ui';

export function HomeScreen() {
  const {settings, branch} = useCounter();
  return <Page root title={settings.name} subtitle={branch.fields.name} />;
}
