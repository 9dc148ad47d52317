import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '@core/records';
import {WORDING_KINDS, wordingKey, type WordingKind} from '@/documents/wording';
import {useLanguage} from '@/i18n/LanguageProvider';
import type {ScreenProps} from '@/navigation/routes';
import {languageOptions} from '@/parts/shopChoices';
import {useCounter} from '@/session/hooks';
import {Page, Row, RowGroup, Segments, Text, type IconName} from '@/ui';

const ICONS: Record<WordingKind, IconName> = {
  upcoming: 'calendar-clock-outline',
  overdue: 'clock-alert-outline',
  receipt: 'receipt-text-outline',
  overdueNotice: 'email-alert-outline',
  auctionNotice: 'gavel',
};

export function WordingScreen({navigation}: ScreenProps<'Wording'>) {
  const {t} = useTranslation();
  const {settings, isOn} = useCounter();
  const [language, setLanguage] = useState<Language>(useLanguage().language);
  return (
    <Page title={t('paper.wording.title')}>
      <Segments label={t('paper.wording.language')} options={languageOptions} value={language} onChange={setLanguage} />
      <RowGroup>
        {WORDING_KINDS.filter(kind => isOn('auctions') || !kind.endsWith('Notice')).map(kind => (
          <Row
            key={kind}
            icon={ICONS[kind]}
            title={t(`paper.wording.${kind}`)}
            subtitle={t(settings.wording[wordingKey(kind, language)] ? 'paper.wording.own' : 'paper.wording.standard')}
            onPress={() => navigation.navigate('WordingEditor', {kind, language})}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        {t('paper.wording.hint')}
      </Text>
    </Page>
  );
}
