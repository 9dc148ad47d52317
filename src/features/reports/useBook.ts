import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import type {Block, Stationery} from '@/documents';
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
  const [percentRead, setPercentRead] = useState(0);
  const query = useQuery({
    queryKey: ['store', 'book', name, scope, style, idsShown],
    meta: {reads: READS},
    staleTime: Infinity,
    // A book can be large, and can hold ID numbers.
    gcTime: 0,
    structuralSharing: false,
    retry: false,
    subscribed: useInFront(),
    async queryFn({signal}) {
      function onProgress(done: number, total: number) {
        if (signal.aborted) {
          throw new Error('The book is no longer wanted');
        }
        setPercentRead(Math.floor((done * 100) / total));
      }
      try {
        return await read({...scope, db, t, format, settings, branches, people, idsShown, onProgress});
      } catch (error) {
        if (error instanceof BookTooLong) {
          return null;
        }
        throw error;
      }
    },
  });
  return {query, percentRead};
}
