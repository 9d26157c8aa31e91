import type { Translate } from '../../locales/i18n';
import { formatCode, invitationPath } from './guestCode';

export function invitationText(t: Translate, operator: string, code: string): string {
  const link = `refik://${invitationPath(code)}`;
  return t('access.invitation', { operator, code: formatCode(code), link });
}
