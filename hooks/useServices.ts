import { use } from 'react';
import { ServicesContext } from '../contexts/servicesContext';
import type { Services } from '../services/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Services are available only inside App.');
  return services;
}
