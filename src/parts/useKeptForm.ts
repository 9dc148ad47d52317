import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {readDraft, writeDraft, type Suits} from '@/lib/drafts';
import {useServices} from '@/lib/useServices';
import {useCounter} from '@/session/hooks';

const PAUSE_MS = 300;

/** Keeps what this person typed through the lock, the back button and a restart. Call `forget` once it is saved. */
export function useKeptForm<Values extends FieldValues>(
  {reset, subscribe}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
  form: string,
  suits?: Suits,
) {
  const services = useServices();
  const {shop, staffId} = useCounter().shift;
  const {businessId} = shop.identity;
  const [restored, setRestored] = useState(false);
  const unwritten = useRef<Values | null>(null);
  const read = useEffectEvent(() => readDraft(services, {businessId, staffId, form}, suits));

  useEffect(() => {
    const key = {businessId, staffId, form};
    let timer: ReturnType<typeof setTimeout> | undefined;
    let mayRestore = true;
    // A draft is a convenience: when storage fails, the form works on without one.
    function write() {
      if (unwritten.current) {
        writeDraft(services, key, unwritten.current).catch(() => {});
        unwritten.current = null;
      }
    }
    void read()
      .catch(() => null)
      .then(draft => {
        if (draft && mayRestore) {
          reset(values => ({...values, ...draft}), {keepDefaultValues: true});
          setRestored(true);
        }
      });
    const unsubscribe = subscribe({
      formState: {values: true, isDirty: true},
      callback({values, name, type, isDirty}) {
        // Values that the screen fills in by itself, before anything is typed, make no draft.
        mayRestore &&= type !== 'change';
        if (name && (isDirty || !mayRestore)) {
          unwritten.current = values;
          clearTimeout(timer);
          timer = setTimeout(write, PAUSE_MS);
        }
      },
    });
    return () => {
      mayRestore = false;
      unsubscribe();
      clearTimeout(timer);
      write();
    };
  }, [businessId, form, reset, services, staffId, subscribe]);

  function forget() {
    unwritten.current = null;
    setRestored(false);
    writeDraft(services, {businessId, staffId, form}, null).catch(() => {});
  }
  function startAfresh() {
    reset();
    forget();
  }
  return {restored, forget, startAfresh};
}
