import {useRef, useState} from 'react';
import {t} from '@/i18n';
import {useCrashReport} from '@/lib/useCrashReport';
import {useServices} from '@/lib/useServices';
import {ServerError} from '@/sync';
import {SLOW_MS, toast} from '@/ui';
import {NeedsApproval, Refusal} from '../refusal';
import {serverErrorText} from '../serverErrorText';
import type {Shift} from '../shift';
import {useApproval, useCounter} from './contexts';

/** The part of a react-hook-form that a refusal needs. */
export interface ActionForm {
  getValues(name: never): unknown;
  setError(name: never, error: {message: string}, options: {shouldFocus: boolean}): void;
}

interface Options<Result, Input> {
  /** A refusal that names one of its fields is shown there. Any other is a toast. */
  form?: ActionForm;
  onDone?(result: Result, input: Input): void;
  /** Shows a failure somewhere other than in a toast. */
  onFailure?(message: string): void;
}

// The second tap of a double tap can land after a quick save, while its screen is still sliding away.
const DOUBLE_TAP_MS = 700;

class NotApproved extends Error {}

/** Runs something that saves, once per tap or double tap, and tells the user if it fails. */
export function useAttempt<Input, Result>(
  attempt: (actionId: string, input: Input) => Promise<Result>,
  {form, onDone, onFailure = toast.error}: Options<Result, Input> = {},
) {
  const {crypto, clock} = useServices();
  const report = useCrashReport();
  const [busy, setBusy] = useState(false);
  const last = useRef({running: false, input: '', doneAt: -Infinity});

  function show(error: unknown) {
    if (error instanceof Refusal) {
      if (error.field && form && form.getValues(error.field as never) !== undefined) {
        form.setError(error.field as never, {message: error.text}, {shouldFocus: true});
      } else {
        onFailure(error.text);
      }
    } else if (error instanceof ServerError) {
      onFailure(serverErrorText(error));
    } else if (!(error instanceof NotApproved)) {
      report(error);
      onFailure(t('session.nothingSaved'));
    }
  }

  /** Gives true if it was saved. */
  async function run(input: Input) {
    const typed = JSON.stringify([input]);
    const repeated = last.current.input === typed && clock.elapsed() - last.current.doneAt < DOUBLE_TAP_MS;
    if (last.current.running || repeated) {
      return false;
    }
    last.current.running = true;
    // Most saves end before a spinner could be seen, and drawing the form again for one would hold them up.
    const slow = setTimeout(() => setBusy(true), SLOW_MS);
    let result: Result;
    try {
      result = await attempt(crypto.uuid(), input);
    } catch (error) {
      show(error);
      return false;
    } finally {
      last.current.running = false;
      clearTimeout(slow);
      setBusy(false);
    }
    last.current = {running: false, input: typed, doneAt: clock.elapsed()};
    onDone?.(result, input);
    return true;
  }

  return {run, busy};
}

/** Runs an action in this shift. If the person lacks a right, someone who has it can approve on the spot. */
export function useAction<Input, Result>(
  action: (shift: Shift, actionId: string, input: Input) => Promise<Result>,
  options?: Options<Result, Input>,
) {
  const {shift} = useCounter();
  const askApproval = useApproval();
  return useAttempt<Input, Result>(async (actionId, input) => {
    try {
      return await action(shift, actionId, input);
    } catch (error) {
      if (!(error instanceof NeedsApproval)) {
        throw error;
      }
      const approvedBy = await askApproval(error.lacking);
      if (!approvedBy) {
        throw new NotApproved();
      }
      return action({...shift, approvedBy}, actionId, input);
    }
  }, options);
}
