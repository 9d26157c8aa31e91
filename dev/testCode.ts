import { invitationPath } from '../utils/access/guestCode';

/** The guest code that the sample operator and the dev server accept. */
export const TEST_CODE = '1111222233334444';

export const TEST_CODE_PATH = invitationPath(TEST_CODE);
