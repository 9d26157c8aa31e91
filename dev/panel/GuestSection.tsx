import { formatCode } from '../../utils/access/guestCode';
import { followLink } from '../page';
import { TEST_CODE, TEST_CODE_PATH } from '../testCode';

export function GuestSection() {
  return (
    <details open>
      <summary>Guest code</summary>
      <button onClick={() => followLink(TEST_CODE_PATH)}>
        Enter the test code, {formatCode(TEST_CODE)}
      </button>
    </details>
  );
}
