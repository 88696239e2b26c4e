import { createContext, useContext } from 'react';

import type { AppServices } from '../services/createAppServices';
import type { AppDependencies } from '../types/dependencies';

export interface Dependencies extends AppDependencies {
  services: AppServices;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
