import { PROPHETS_MOSQUE } from '../../constants/holySites';
import type { City } from './city';

const SAUDI = { region: '', country: 'SA', zone: 'Asia/Riyadh' };

export const MECCA: City = { name: 'Mekke', nameEn: 'Mecca', ...SAUDI, lat: 21.427, lon: 39.826 };
export const MEDINA: City = { name: 'Medine', nameEn: 'Medina', ...SAUDI, ...PROPHETS_MOSQUE };
