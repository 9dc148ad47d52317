import {useState} from 'react';
import type {OnProgress} from '@core/pause';
import {Cancelled, createProgress} from '@/lib/progress';
import type {Making} from './OutputProgress';

/** A receipt is ready sooner than this, and its screen need not shift to show a meter. */
const SLOW_MS = 700;

/** `making` is set while a file is slow to make. Its `cancel` has `make` throw `Cancelled`. */
export function useMaking() {
  const [making, setMaking] = useState<Making | null>(null);

  async function make<Made>(file: Making['file'], work: (onProgress: OnProgress) => Promise<Made>) {
    const progress = createProgress();
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The phone cannot be stopped while it draws a PDF, so cancelling does not wait for the work to end.
    const cancelled = new Promise<never>((_, reject) => {
      timer = setTimeout(() => setMaking({file, progress, cancel: () => reject(new Cancelled())}), SLOW_MS);
    });
    try {
      return await Promise.race([work(progress.whileWanted(() => wanted)), cancelled]);
    } finally {
      wanted = false;
      clearTimeout(timer);
      setMaking(null);
    }
  }

  return {make, making};
}
