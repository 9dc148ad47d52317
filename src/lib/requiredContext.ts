import {createContext, useContext} from 'react';

/** A context with no default value: reading it outside its provider is a bug, and says so. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No provider of ${name} is mounted`);
    }
    return value;
  }
  return [Context.Provider, useValue] as const;
}
