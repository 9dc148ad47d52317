import {useTranslation} from 'react-i18next';
import {useLanguage} from '@/i18n/LanguageProvider';
import {useServices} from '@/lib/useServices';
import {useRoutes} from '@/navigation/routes';
import {languageOptions} from '@/parts/shopChoices';
import {APPEARANCES, useAppearance} from '@/theme';
import {Card, Labelled, Row, RowGroup, Section, Segments, toast} from '@/ui';

export function ThisPhone() {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {device} = useServices();
  const {appearance, setAppearance} = useAppearance();
  const {language, setLanguage} = useLanguage();
  const sayNotKept = () => toast.error(t('session.nothingSaved'));

  return (
    <Section title={t('devices.thisPhone')}>
      <Card>
        <Labelled label={t('settings.appearance.title')}>
          <Segments
            label={t('settings.appearance.title')}
            options={APPEARANCES.map(value => ({value, label: t(`settings.appearance.${value}`)}))}
            value={appearance}
            onChange={chosen => setAppearance(chosen).catch(sayNotKept)}
          />
        </Labelled>
        <Labelled label={t('settings.language')}>
          <Segments
            label={t('settings.language')}
            options={languageOptions}
            value={language}
            onChange={chosen => setLanguage(chosen).catch(sayNotKept)}
          />
        </Labelled>
      </Card>
      <RowGroup>
        <Row icon="printer-outline" title={t('paper.printer.title')} onPress={() => routes.navigate('Printer')} />
        <Row icon="sync" title={t('sync.title')} onPress={() => routes.navigate('Sync')} />
        <Row icon="information-outline" title={t('settings.version')} value={device.appVersion} valueColor="muted" />
      </RowGroup>
    </Section>
  );
}
