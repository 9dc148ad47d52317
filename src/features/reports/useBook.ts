import {hashKey, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import type {Block, Stationery} from '@/documents';
import {createProgress} from '@/lib/progress';
import {useInFront} from '@/lib/useInFront';
import {useCounter, useShop} from '@/session/hooks';
import {BookTooLong, type Reading} from './books/reading';
import type {Scope} from './periods';

const READS = ['loans', 'movements', 'customers', 'dayClose', 'metalRate', 'business', 'branch', 'staff'] as const;

interface Order {
  /** Tells this book from every other. */
  name: string;
  scope: Scope;
  paper: Stationery;
  idsShown?: boolean;
  read(reading: Reading): Promise<Block[]>;
}

/** Reads a book, and again when the shop changes. Its data is null if it would be too long. */
export function useBook({name, scope, paper: {t, format, style}, idsShown, read}: Order) {
  const {db} = useShop().store;
  const {settings, branches, people} = useCounter();
  const [progress] = useState(createProgress);
  const [beginning, setBeginning] = useState<{hash: string; blocks: Block[]}>();
  const queryKey = ['store', 'book', name, scope, style, idsShown];
  const hash = hashKey(queryKey);
  const query = useQuery({
    queryKey,
    meta: {reads: READS},
    staleTime: Infinity,
    // A book can be large, and can hold ID numbers.
    gcTime: 0,
    structuralSharing: false,
    retry: false,
    subscribed: useInFront(),
    async queryFn({signal}) {
      const onProgress = progress.whileWanted(() => !signal.aborted);
      const onFirstLines = (blocks: Block[]) => signal.aborted || setBeginning({hash, blocks});
      onProgress(0);
      setBeginning(undefined);
      try {
        return await read({...scope, db, t, format, settings, branches, people, idsShown, onProgress, onFirstLines});
      } catch (error) {
        if (error instanceof BookTooLong) {
          return null;
        }
        throw error;
      }
    },
  });
  const firstLines = query.isPending && beginning?.hash === hash ? beginning.blocks : undefined;
  return {query, progress, firstLines};
}
