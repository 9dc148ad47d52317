import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import {useCounter} from '@/session/hooks';
import {Row, RowGroup, Section, type IconName} from '@/ui';
import {BOOKS, type BookName} from '../books';

type Shelf = [BookName, IconName][];

const TO_HAND_OVER: Shelf = [
  ['pledgeRegister', 'book-open-page-variant-outline'],
  ['policeList', 'police-badge-outline'],
  ['outstanding', 'scale-balance'],
  ['incomeAndExpenses', 'finance'],
  ['cashBook', 'cash-multiple'],
];
const TO_WATCH: Shelf = [
  ['ageing', 'clock-alert-outline'],
  ['nearValue', 'gauge-full'],
  ['metalHeld', 'gold'],
  ['sideBySide', 'compare-horizontal'],
  ['exceptions', 'flag-outline'],
];

export function BookList() {
  const {t} = useTranslation();
  const {may, isOn} = useCounter();
  const navigation = useRoutes();
  const isListed = (name: BookName) => {
    const {extra, permission} = BOOKS[name];
    return (!extra || isOn(extra)) && (!permission || may(permission));
  };
  const rowsOf = (shelf: Shelf) =>
    shelf
      .filter(([name]) => isListed(name))
      .map(([name, icon]) => (
        <Row
          key={name}
          icon={icon}
          title={t(`books.${name}.title`)}
          subtitle={t(`books.${name}.hint`)}
          onPress={() => navigation.navigate('Book', {name})}
        />
      ));
  return (
    <>
      <Section title={t('books.toHandOver')}>
        <RowGroup>{rowsOf(TO_HAND_OVER)}</RowGroup>
      </Section>
      <Section title={t('books.toWatch')}>
        <RowGroup>
          {rowsOf(TO_WATCH)}
          {isOn('safeAudit') && (
            <Row
              icon="safe-square-outline"
              title={t('books.safe.title')}
              subtitle={t('books.safe.hint')}
              onPress={() => navigation.navigate('SafeAudit')}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
