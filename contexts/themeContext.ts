import { createContext } from 'react';
import type { Light } from '../constants/palettes';

export const LightContext = createContext<Light>('day');

export const TextScaleContext = createContext(1);

export const SkylineContext = createContext<'mecca' | 'medina'>('medina');
