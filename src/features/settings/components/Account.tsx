import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import {useMayManage} from '@/parts/ownerDevice';
import {useAccount, useAction, useShop, useSyncStatus} from '@/session/hooks';
import {Confirmation, Notice, Row, RowGroup, Section} from '@/ui';
import {signOut} from '../actions';

function Unsent() {
  const {t} = useTranslation();
  const {waiting, refused, photosWaiting} = useSyncStatus();
  const count = waiting + refused + photosWaiting;
  return count > 0 ? (
    <Notice tone="warning" message={t('settings.signOut.unsent', {count})} />
  ) : (
    <Notice tone="success" message={t('sync.hint.upToDate')} />
  );
}

export function Account() {
  const {t} = useTranslation();
  const routes = useRoutes();
  const account = useAccount();
  const {kind, email} = useShop().identity;
  const mayDelete = useMayManage('deleteBusiness');
  const [asking, setAsking] = useState(false);
  const leave = useAction<void, void>((shift, actionId) => signOut(shift, actionId, account));

  return (
    <Section title={t('settings.group.account')}>
      <RowGroup>
        {mayDelete && email && <Row icon="email-outline" title={email} />}
        <Row
          icon="logout"
          title={t('auth.signOut')}
          chevron={false}
          disabled={leave.busy}
          onPress={() => setAsking(true)}
        />
        {mayDelete && (
          <Row
            icon="delete-forever-outline"
            color="danger"
            title={t('settings.delete.title')}
            onPress={() => routes.navigate('DeleteBusiness')}
          />
        )}
      </RowGroup>
      <Confirmation
        open={asking}
        title={t('settings.signOut.title')}
        message={t(`settings.signOut.${kind}`)}
        confirmLabel={t('auth.signOut')}
        onConfirm={() => {
          setAsking(false);
          void leave.run();
        }}
        onClose={() => setAsking(false)}>
        <Unsent />
      </Confirmation>
    </Section>
  );
}
