/** The link path that enters the test code, such as `guest/<digits>`. Empty until there is a gate. */
export const TEST_CODE_PATH: string = '';
