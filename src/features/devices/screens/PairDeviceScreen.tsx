import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {namedOptions} from '@/parts/shopChoices';
import {useAction, useCounter} from '@/session/hooks';
import {Notice, Page, PickerBox} from '@/ui';
import {startPairing, type OpenPairing} from '../actions';
import {PairingCode} from '../components/PairingCode';

export function PairDeviceScreen() {
  const {t} = useTranslation();
  const {branches, branch} = useCounter();
  const [branchId, setBranchId] = useState(branch.id);
  const [made, setMade] = useState<OpenPairing | null>(null);
  const start = useAction(startPairing, {onDone: opened => setMade(opened)});
  const pairing = made?.branchId === branchId ? made : null;

  return (
    <Page
      title={t('devices.pair.title')}
      action={{
        label: t(pairing ? 'devices.pair.again' : 'devices.pair.make'),
        variant: pairing ? 'secondary' : 'primary',
        busy: start.busy,
        onPress: () => start.run(branchId),
      }}>
      <PickerBox
        label={t('staff.branch')}
        hint={t('devices.pair.branchHint')}
        options={namedOptions(branches)}
        value={branchId}
        onChange={setBranchId}
      />
      {pairing && <PairingCode key={pairing.code} {...pairing} />}
      <Notice message={t('devices.pair.how')} />
    </Page>
  );
}
