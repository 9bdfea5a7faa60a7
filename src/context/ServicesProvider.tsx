import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
} from 'react';
import type {AppServices} from '../services/appServices';
import {startAppServices} from '../services/startAppServices';
import {useRequiredContext} from './useRequiredContext';

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>): ReactElement {
  useEffect(() => startAppServices(services), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
