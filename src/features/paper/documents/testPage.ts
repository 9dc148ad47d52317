import {money, rows, type PaperDocument, type Roll, type Stationery} from '@/documents';

const SIGNS_AND_SCRIPTS = '₹ ₱ ৳ $ · 0123456789\nEnglish · हिन्दी · தமிழ்';

export function testPageDocument({t, style, letterhead}: Stationery, roll: Roll): PaperDocument {
  const title = t('paper.printer.testPage');
  const figures = rows(undefined, [
    {label: t('paper.printer.width'), value: t(`paper.size.${roll}`)},
    {label: t('common.total'), value: money(123_456_78), strong: true},
  ]);
  return {
    name: title,
    style,
    sections: [
      {
        letterhead,
        title,
        lines: [],
        code: 'PLEDGEWELL-TEST',
        blocks: [figures, {kind: 'text', text: SIGNS_AND_SCRIPTS}],
        footer: t('paper.printer.testPassed'),
      },
    ],
  };
}
