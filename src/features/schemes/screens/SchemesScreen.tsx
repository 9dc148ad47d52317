import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {allSchemes} from '@/store';
import {Loaded, Page, Pill, Row, RowGroup} from '@/ui';
import {RateCapSheet} from '../components/RateCapSheet';

export function SchemesScreen({navigation}: ScreenProps<'Schemes'>) {
  const {t} = useTranslation();
  const {percent} = useFormat();
  const {rateCapPct} = useCounter().settings;
  const schemes = useStoreQuery(allSchemes);
  const [settingCap, setSettingCap] = useState(false);
  return (
    <Page
      title={t('schemes.title')}
      action={{label: t('schemes.add'), icon: 'plus', onPress: () => navigation.navigate('SchemeForm')}}>
      <Loaded
        query={schemes}
        empty={{icon: 'percent-outline', title: t('schemes.none'), message: t('schemes.noneHint')}}>
        {list => (
          <RowGroup>
            {list.map(({id, fields: {name, active, ratePct, termMonths, terms}}) => (
              <Row
                key={id}
                title={name}
                subtitle={`${t('schemes.summary', {rate: ratePct, count: termMonths})}\n${t(`schemes.counting.${terms.counting}`)}`}
                trailing={!active && <Pill label={t('schemes.notOffered')} />}
                onPress={() => navigation.navigate('SchemeForm', {schemeId: id})}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <RowGroup>
        <Row
          icon="arrow-collapse-up"
          title={t('schemes.cap.title')}
          value={rateCapPct === null ? t('common.none') : percent(rateCapPct)}
          onPress={() => setSettingCap(true)}
        />
      </RowGroup>
      {settingCap && <RateCapSheet onClose={() => setSettingCap(false)} />}
    </Page>
  );
}
