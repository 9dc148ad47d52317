// Text becomes dots by being drawn: each strip of a document is mounted out of sight, captured, and dropped.
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createFormat} from '@/lib/format';
import {useServices} from '@/lib/useServices';
import {BLACK_INK} from '@/theme/paper';
import {printJob, rasterOf, readPng} from '../escpos';
import type {PaperDocument} from '../model';
import type {Piece} from '../pieces';
import {stripsOf} from '../rollLength';
import {ROLL_DOTS, type Roll} from '../sizes';
import {thermalPen, type Pen} from './pen';
import {PieceView} from './PieceView';
import {PenProvider} from './Words';

interface StripProps {
  pieces: Piece[];
  pen: Pen;
  width: number;
  /** Null means that the screen was left first. */
  onDrawn(view: View | null): void;
}

function Strip({pieces, pen, width, onDrawn}: StripProps) {
  const view = useRef<View>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [awaitsLogo, setAwaitsLogo] = useState(
    pieces.some(piece => piece.kind === 'head' && piece.section.letterhead?.logo),
  );

  useEffect(() => {
    if (laidOut && !awaitsLogo) {
      requestAnimationFrame(() => onDrawn(view.current));
    }
  }, [laidOut, awaitsLogo, onDrawn]);
  useEffect(() => () => onDrawn(null), [onDrawn]);

  return (
    <View style={styles.outOfSight} aria-hidden>
      <View ref={view} collapsable={false} style={[styles.paper, {width}]} onLayout={() => setLaidOut(true)}>
        <PenProvider value={pen}>
          {pieces.map((piece, at) => (
            <PieceView key={at} piece={piece} onLogoDrawn={() => setAwaitsLogo(false)} />
          ))}
        </PenProvider>
      </View>
    </View>
  );
}

/** `bed` must be mounted for `press` to finish. */
export function useThermalPress() {
  const {viewCapture} = useServices();
  const [strip, setStrip] = useState<{serial: number; props: StripProps} | null>(null);
  const serial = useRef(0);

  /** The printer's bytes for a document, or null if the screen was left before they were ready. */
  async function press(document: PaperDocument, roll: Roll) {
    const pen = thermalPen(document.style);
    const width = ROLL_DOTS[roll];
    const slips: Uint8Array[][] = [];
    try {
      for (const section of document.sections) {
        const rasters: Uint8Array[] = [];
        for (const pieces of stripsOf(section, roll, createFormat(document.style))) {
          const view = await new Promise<View | null>(onDrawn =>
            setStrip({serial: ++serial.current, props: {pieces, pen, width, onDrawn}}),
          );
          if (!view) {
            return null;
          }
          rasters.push(rasterOf(readPng(await viewCapture.png(view, width))));
        }
        slips.push(rasters);
      }
      return printJob(slips);
    } finally {
      setStrip(null);
    }
  }

  return {press, bed: strip && <Strip key={strip.serial} {...strip.props} />};
}

const styles = StyleSheet.create({
  outOfSight: {position: 'absolute', top: 0, left: -2 * ROLL_DOTS.roll80},
  paper: {paddingHorizontal: 4, backgroundColor: BLACK_INK.paper},
});
