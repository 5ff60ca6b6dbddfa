import { createContext, useContext } from 'react';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useServices(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useServices needs <Providers> above it.');
  return runtime;
}
