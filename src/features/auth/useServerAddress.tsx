import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/lib/useServices';
import {useAccount} from '@/session/hooks';
import {TextBox} from '@/ui';

/** A build that names no server asks for its address. `apply` goes before the first call to it. */
export function useServerAddress() {
  const {t} = useTranslation();
  const account = useAccount();
  const asked = useServices().network.builtInAddress === null;
  const [address, setAddress] = useState(account.address() ?? 'https://');
  return {
    field: asked && (
      <TextBox
        label={t('auth.address')}
        inputMode="url"
        autoCapitalize="none"
        value={address}
        onChangeText={setAddress}
      />
    ),
    apply: async () => asked && account.setAddress(address),
  };
}
