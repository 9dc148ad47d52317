import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pdfFile, workbookFile} from '@/documents';
import type {Pdf} from '@/services';
import type {Sample} from './sample';

/** Writes each sample in each of its forms, and gives the number of files. */
export async function writeSamples(samples: Sample[], folder: string, pdf: Pdf) {
  await mkdir(folder, {recursive: true});
  const files = samples.flatMap(sample => sample.forms.map(form => ({...sample, form})));
  for (const {name, document, form} of files) {
    const {bytes} = await (form === 'xlsx' ? workbookFile(document) : pdfFile(document, form, pdf));
    await writeFile(join(folder, form === 'xlsx' ? `${name}.xlsx` : `${name}-${form}.pdf`), bytes);
  }
  return files.length;
}
