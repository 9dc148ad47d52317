import {Image} from 'expo-image';
import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {dotted} from '@/lib/present';
import {Meter} from '@/ui';
import {isBlank, pictureUri, type Row} from '../model';
import type {Piece} from '../pieces';
import {HeadView} from './HeadView';
import {usePen, Words} from './Words';

type Of<Kind> = Extract<Piece, {kind: Kind}>;

function Boxes({figures}: {figures: (Row & {note?: string})[]}) {
  const {styles, text, thermal} = usePen();
  const {width, fontScale} = useWindowDimensions();
  const wouldBreak = (value: Row['value']) =>
    !thermal &&
    (typeof value === 'string' ? value.split(/\s/) : [text(value)]).some(word => word.length > width / fontScale / 21);
  return (
    <View style={styles.grid}>
      {figures.map(({label, value, note, strong}, at) => (
        <View key={at} style={[styles.box, wouldBreak(value) && styles.wideBox]}>
          <Words cell={label} style={styles.small} />
          <Words cell={value} style={strong ? styles.strong : styles.value} />
          <Words cell={note} style={styles.small} />
        </View>
      ))}
    </View>
  );
}

function EntryView({entry, place}: Of<'entry'>) {
  const {styles, thermal} = usePen();
  return (
    <View style={styles.entry}>
      {entry.photo && !thermal && (
        <Image accessibilityLabel="" source={pictureUri(entry.photo)} style={styles.photo} cachePolicy="none" />
      )}
      <View style={styles.entryWords}>
        <Words cell={thermal ? `${place}. ${entry.name}` : entry.name} style={styles.value} />
        <Words cell={entry.detail || undefined} style={styles.small} />
      </View>
      <Words cell={entry.value} style={[styles.value, styles.rowValue]} />
    </View>
  );
}

function LineView({cells, kinds, role}: Of<'line'>) {
  const {styles} = usePen();
  const type = {headings: styles.small, row: styles.cell, totals: styles.cellStrong}[role];
  return (
    <View style={[styles.line, role !== 'headings' && styles.lineAbove]}>
      {kinds.map((kind, at) => (
        <Words
          key={at}
          cell={cells[at] ?? null}
          style={[type, kind === 'text' ? styles.fillWide : styles.fill, kind === 'number' && styles.right]}
        />
      ))}
    </View>
  );
}

function CardView({cells, columns, role}: Of<'card'>) {
  const {styles} = usePen();
  const figures = columns.map(({title}, at) => ({label: title, value: cells[at] ?? null, strong: role === 'totals'}));
  return (
    <View style={[styles.card, styles.lineAbove]}>
      <Words cell={cells[0]} style={styles.strong} />
      <Boxes figures={figures.slice(1).filter(({value}) => !isBlank(value))} />
    </View>
  );
}

function BarView({cells, columns, role, share = 0}: Of<'card'>) {
  const {styles, text} = usePen();
  const between = columns.map(({title}, at) => `${title} ${text(cells[at])}`.replaceAll(' ', '\u00a0')).slice(1, -1);
  const weight = share > 0 ? styles.strong : styles.label;
  return (
    <View style={[styles.card, styles.lineAbove]}>
      <View style={styles.row}>
        <Words cell={cells[0]} style={weight} />
        <Words cell={cells.at(-1)} style={[weight, styles.rowValue]} />
      </View>
      {share > 0 && role === 'row' && <Meter label={text(cells[0])} part={share} whole={1} />}
      {share > 0 && <Words cell={dotted(between)} style={[styles.small, styles.paragraph]} />}
    </View>
  );
}

/** A longer figure is set smaller, or it would break in two on a narrow phone. */
const LONGEST_LARGE_FIGURE = 12;

function MainFigure({value}: Pick<Row, 'value'>) {
  const {styles, text, thermal} = usePen();
  const {width} = useWindowDimensions();
  const longest = thermal ? LONGEST_LARGE_FIGURE : (LONGEST_LARGE_FIGURE * width) / 360;
  return (
    <Words
      cell={value}
      style={[text(value).length > longest ? styles.serial : styles.large, thermal && styles.centred]}
    />
  );
}

export const PieceView = memo(function AnyPiece({piece, onLogoDrawn}: {piece: Piece; onLogoDrawn?(): void}) {
  const {styles, thermal} = usePen();
  const aligned = thermal && styles.centred;
  switch (piece.kind) {
    case 'head':
      return <HeadView section={piece.section} onLogoDrawn={onLogoDrawn} />;
    case 'title':
      return (
        <>
          <View style={thermal ? styles.ruled : styles.gap} />
          <Words cell={piece.title} style={[styles.subject, !thermal && styles.paragraph]} />
        </>
      );
    case 'headline':
      return (
        <View style={styles.headline}>
          <Words cell={piece.label} style={[styles.label, aligned]} />
          <MainFigure value={piece.value} />
          <Words cell={piece.note} style={[styles.small, aligned]} />
        </View>
      );
    case 'figures':
      return <Boxes figures={piece.figures} />;
    case 'row':
      return (
        <View style={styles.row}>
          <Words cell={piece.row.label} style={piece.row.strong ? styles.strong : styles.label} />
          <Words
            cell={piece.row.value}
            style={[
              piece.row.strong ? styles.strong : styles.value,
              styles.rowValue,
              typeof piece.row.value === 'string' && styles.rowWords,
            ]}
          />
        </View>
      );
    case 'entry':
      return <EntryView {...piece} />;
    case 'line':
      return <LineView {...piece} />;
    case 'card':
      return piece.share === undefined ? <CardView {...piece} /> : <BarView {...piece} />;
    case 'text':
      return <Words cell={piece.text} style={[piece.small ? styles.small : styles.prose, styles.paragraph]} />;
    case 'signatures':
      // Nobody signs a screen.
      return (thermal ? piece.labels : []).map(label => (
        <View key={label} style={styles.signature}>
          <Words cell={label} style={[styles.small, styles.centred]} />
        </View>
      ));
    case 'footer':
      return <Words cell={piece.text} style={[styles.small, styles.centred, styles.footer]} />;
  }
});
