import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {OwnerDeviceNotice, useMayManage} from '@/parts/ownerDevice';
import {useAttempt, useCounter} from '@/session/hooks';
import {Button, Page, Pill, Row, RowGroup, Text, toast} from '@/ui';

export function BranchesScreen({navigation}: ScreenProps<'Branches'>) {
  const {t} = useTranslation();
  const {branches, branch: current, people, switchBranch} = useCounter();
  const mayManage = useMayManage('manageBranches');
  const switching = useAttempt((_, {id}: {id: string; name: string}) => switchBranch(id), {
    onDone: (_, {name}) => toast.success(t('branches.switched', {name})),
  });
  const staffAt = (branchId: string) =>
    people.filter(({fields}) => fields.active && fields.role === 'staff' && fields.branchId === branchId).length;

  return (
    <Page
      root
      title={t('navigation.branches')}
      action={mayManage && {label: t('branches.add'), icon: 'plus', onPress: () => navigation.navigate('BranchForm')}}>
      <OwnerDeviceNotice />
      <RowGroup>
        {branches.map(({id, fields: {name, code}}) => (
          <Row
            key={id}
            icon="storefront-outline"
            title={name}
            subtitle={`${code} · ${t('branches.staff', {total: staffAt(id)})}`}
            trailing={id === current.id && <Pill label={t('branches.current')} tone="success" />}
            actions={
              mayManage &&
              id !== current.id && (
                <Button
                  variant="plain"
                  label={t('branches.switch')}
                  spokenLabel={t('branches.switchTo', {name})}
                  onPress={() => switching.run({id, name})}
                />
              )
            }
            onPress={mayManage ? () => navigation.navigate('BranchForm', {branchId: id}) : undefined}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        {t('branches.currentHint')}
      </Text>
    </Page>
  );
}
