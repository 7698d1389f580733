import { createContext, useContext } from 'react';

/** @type {React.Context<import('../runtime/createRuntime').Runtime>} */
export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}
