// The routes under /dev, which dev/devState.ts calls.
import Fastify from 'fastify';
import {z} from 'zod';
import type {Pdf} from '@/services';
import type {DevState} from '../devState';
import type {MovableClock} from './clock';

const clockRequest = z.object({milliseconds: z.int()});
const pdfRequest = z.object({
  html: z.string(),
  page: z.object({width: z.number().positive(), height: z.number().positive()}),
});

interface Controls {
  state(): DevState;
  clock: MovableClock;
  pdf: Pdf;
  openDemo(): Promise<void>;
}

export function controlRoutes({state, clock, pdf, openDemo}: Controls) {
  const app = Fastify({bodyLimit: 256 * 1024 * 1024, logger: {level: 'error'}});
  app.get('/state', async () => state());
  app.post('/clock', async request => {
    clock.move(clockRequest.parse(request.body).milliseconds);
    return state();
  });
  app.post('/demo', () => openDemo().then(state));
  app.post('/pdf', async (request, reply) => {
    const {html, page} = pdfRequest.parse(request.body);
    return reply.type('application/pdf').send(await pdf.render(html, page));
  });
  return app;
}
