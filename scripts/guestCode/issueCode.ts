import { randomInt } from 'node:crypto';
import { renameSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import { translator } from '../../locales/i18n';
import { CODE_LENGTH } from '../../utils/access/guestCode';
import { invitationText } from '../../utils/access/invitation';
import { checkValue, codeHash } from '../../utils/access/knownCodes';
import { operatorSchema } from '../operator/operatorSchema';
import { readJson } from '../support/readJson';
import { ContentError } from '../support/readText';
import type { CodeOrder } from './options';

/** Makes a code and adds its check value to the operator file. The code is only in what it returns. */
export function issueCode(file: string, { label, until }: CodeOrder): string {
  const { name, guestCodes } = readJson(file, operatorSchema);
  if (guestCodes.some((known) => known.label === label)) {
    throw new ContentError(file, [`there is already a code "${label}". Choose another label`]);
  }

  const code = Array.from({ length: CODE_LENGTH }, () => randomInt(10)).join('');
  const asTyped = readJson(file, z.record(z.string(), z.unknown()));
  const updated = { ...asTyped, guestCodes: [...guestCodes, { label, check: checkValue(code) }] };
  // Renamed into place, so that a failed write leaves the staff's file whole.
  writeFileSync(`${file}.new`, `${JSON.stringify(updated, null, 2)}\n`);
  renameSync(`${file}.new`, file);

  return [
    `Added "${label}" to ${file}. The code itself is stored nowhere, so keep the invitation.`,
    "1. Add this to the server's GUEST_CODES, after a comma if it has others, and restart it:",
    `${codeHash(code)}:${until}`,
    '2. Send this to your guests:',
    invitationText(translator('tr'), name, code),
  ].join('\n\n');
}
