// What the dev process tells the dev page, the pretend phones and the tests, and what they may ask of it.
import axios from 'axios';
import type {PageSize} from '@/services';

export interface SentCode {
  email: string;
  code: string;
}

export interface DevState {
  /** Names the backend's data. What a browser kept under another id belongs to data that is gone. */
  dataId: string;
  backend: 'server' | 'stand-ins';
  /** How far the date has been moved ahead, in milliseconds. */
  clockLead: number;
  /** Newest first. */
  codes: SentCode[];
}

export const latestCode = ({codes}: DevState, email: string) => codes.find(sent => sent.email === email)?.code ?? '';

export function devProcessAt(origin: string) {
  const http = axios.create({baseURL: `${origin}/dev`, proxy: false});
  return {
    state: async () => (await http.get<DevState>('/state')).data,
    moveClock: async (milliseconds: number) => (await http.post<DevState>('/clock', {milliseconds})).data,
    openDemo: () => http.post('/demo', {}),
    printPdf: async (html: string, page: PageSize) =>
      new Uint8Array((await http.post<ArrayBuffer>('/pdf', {html, page}, {responseType: 'arraybuffer'})).data),
  };
}
