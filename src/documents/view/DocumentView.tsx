import {useContext, useMemo, type ReactNode} from 'react';
import {FlatList, ScrollView, useWindowDimensions, View, type ScrollViewProps} from 'react-native';
import {themedStyles, useTheme} from '@/theme';
import {PageFoot} from '@/ui/layout/pageFoot';
import type {PaperDocument} from '../model';
import {piecesOf, type Piece} from '../pieces';
import {useScreenPen} from './pen';
import {PieceView} from './PieceView';
import {PenProvider} from './Words';

/** Wide enough for ₹10,00,000.00. */
const COLUMN_WIDTH = 96;
const GUTTERS = 64;
/** A whole receipt is drawn at once. Beyond that, pieces are drawn as they come into view. */
const MOST_AT_ONCE = 40;
const FIRST_PIECES = 7;
/** A book's line is a card of up to 27 texts, and the screen does not answer while a batch of them is drawn. */
const PIECES_PER_BATCH = 3;

/** A document as a scrolling sheet of paper, in a `Page` with `scroll={false}`. */
export function DocumentView({document, header}: {document: PaperDocument; header?: ReactNode}) {
  const styles = useStyles();
  const {size} = useTheme();
  const paddingBottom = useContext(PageFoot);
  const {width, fontScale} = useWindowDimensions();
  const mostColumns = Math.max(2, Math.floor((Math.min(width, size.content) - GUTTERS) / (COLUMN_WIDTH * fontScale)));

  const pen = useScreenPen(document.style);
  const sheets = useMemo(
    () => document.sections.map(section => piecesOf(section, mostColumns)),
    [document, mostColumns],
  );
  const pieces = useMemo(() => sheets.flat(), [sheets]);

  const drawSheet = (sheet: Piece[], place: number) => (
    <View key={place} style={[styles.paper, styles.top, styles.bottom]}>
      {sheet.map((piece, at) => (
        <PieceView key={at} piece={piece} />
      ))}
    </View>
  );
  const drawPiece = (piece: Piece, at: number) => (
    <View
      style={[
        styles.paper,
        piece.kind === 'head' && styles.top,
        (pieces[at + 1]?.kind ?? 'head') === 'head' && styles.bottom,
      ]}>
      <PieceView piece={piece} />
    </View>
  );
  const top = <View style={styles.header}>{header}</View>;
  const scrolling: ScrollViewProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.list, {paddingBottom}],
  };

  return (
    <PenProvider value={pen}>
      {pieces.length <= MOST_AT_ONCE ? (
        <ScrollView {...scrolling}>
          {top}
          {sheets.map(drawSheet)}
        </ScrollView>
      ) : (
        <FlatList
          {...scrolling}
          data={pieces}
          keyExtractor={(_, at) => String(at)}
          initialNumToRender={FIRST_PIECES}
          maxToRenderPerBatch={PIECES_PER_BATCH}
          windowSize={9}
          ListHeaderComponent={top}
          renderItem={({item, index}) => drawPiece(item, index)}
        />
      )}
    </PenProvider>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  list: {paddingHorizontal: space.lg},
  header: {gap: space.md},
  paper: {
    paddingHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    marginTop: space.md,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
