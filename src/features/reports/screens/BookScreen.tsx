import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {DocumentPage, useStationery} from '@/parts/paper';
import {ProgressMeter} from '@/parts/ProgressMeter';
import {useAction, useCounter} from '@/session/hooks';
import {RowGroup, SwitchRow} from '@/ui';
import {revealBookIds} from '../actions';
import {bookCover, BOOKS, isBookName, type BookName} from '../books';
import {MOST_ROWS} from '../books/reading';
import {BranchChips, DayField, RangeFields, YearChips} from '../components/ScopeFields';
import {reportDocument} from '../table';
import {useBook} from '../useBook';
import {useScope} from '../useScope';

function BookPage({name}: {name: BookName}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {person} = useCounter();
  const book = BOOKS[name];
  const choice = useScope(book.opensOn, book.comparesBranches);
  const {scope, where} = choice;
  const paper = useStationery({branchId: choice.branchId});
  const cover = useMemo(() => bookCover(paper, name, scope, where), [paper, name, scope, where]);

  // A reveal holds for the pages that were logged. Other days, or another branch, are masked again.
  const pages = JSON.stringify([person.id, scope]);
  const [revealed, setRevealed] = useState('');
  const reveal = useAction(revealBookIds, {onDone: () => setRevealed(pages)});
  const idsShown = revealed === pages;

  const {query, progress, firstLines} = useBook({name, scope, paper, idsShown, read: book.read});
  const blocks = firstLines ?? query.data;
  const document = useMemo(() => blocks && reportDocument(paper, cover, blocks), [blocks, paper, cover]);

  return (
    <DocumentPage
      inHouse
      excel
      title={cover.title}
      size={book.size}
      document={document}
      source={query}
      unfinished={query.isPending && <ProgressMeter label={t('books.reading')} progress={progress} />}
      empty={{
        icon: 'book-alert-outline',
        title: t('books.tooLong', {most: format.count(MOST_ROWS)}),
        message: t('books.tooLongHint'),
      }}>
      <BranchChips {...choice} />
      {book.asks === 'range' && <RangeFields {...choice} />}
      {book.asks === 'day' && <DayField {...choice} />}
      {book.asks === 'year' && <YearChips {...choice} />}
      {book.hasIdNumbers && (
        <RowGroup>
          <SwitchRow
            title={t('books.showIds')}
            subtitle={t('books.showIdsHint')}
            value={idsShown}
            onChange={show => (show ? reveal.run({book: `${cover.title}, ${cover.when}`}) : setRevealed(''))}
          />
        </RowGroup>
      )}
    </DocumentPage>
  );
}

export function BookScreen({route}: ScreenProps<'Book'>) {
  const {name} = route.params;
  return isBookName(name) ? <BookPage key={name} name={name} /> : null;
}
