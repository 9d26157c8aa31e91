import type { Backend } from '../../services/backend';

export type OnlineServices = { backend: Backend };
