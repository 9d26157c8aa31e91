import type { Operator } from '../../services/operator';

export type AccessServices = { operator: Operator };
