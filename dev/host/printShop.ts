import type {Browser, Page} from '@playwright/test';
import type {Pdf} from '@/services';
import {findChromium} from './chromium';

export interface PrintShop extends Pdf {
  /** An SVG as a JPEG of that many pixels. */
  photograph(svg: string, size: {width: number; height: number}): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Draws HTML with the machine's Chromium, scripts and network off. Chromium starts with the first job. */
export function openPrintShop(): PrintShop {
  let browser: Browser | undefined;
  let sheet: Page | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function openSheet() {
    const {chromium} = await import('@playwright/test');
    await browser?.close();
    browser = await chromium.launch({executablePath: findChromium(), handleSIGINT: false, handleSIGTERM: false});
    const context = await browser.newContext({javaScriptEnabled: false, offline: true});
    await context.route('**', route => route.abort());
    return context.newPage();
  }

  function draw(html: string, take: (page: Page) => Promise<Uint8Array>) {
    const job = queue.then(async () => {
      if (!sheet || sheet.isClosed()) sheet = await openSheet();
      await sheet.setContent(html);
      return take(sheet);
    });
    queue = Promise.allSettled([job]);
    return job;
  }

  return {
    render: (html, {width, height}) =>
      draw(html, page => page.pdf({width: `${width / 72}in`, height: `${height / 72}in`, printBackground: true})),
    photograph: (svg, size) =>
      draw(`<style>svg {position: fixed; inset: 0; width: 100%; height: 100%}</style>${svg}`, async page => {
        await page.setViewportSize(size);
        return page.screenshot({type: 'jpeg', quality: 80});
      }),
    async close() {
      await queue;
      await browser?.close();
    },
  };
}
