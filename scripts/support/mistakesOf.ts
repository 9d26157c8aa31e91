/** Runs a check that throws, and gives the lines of its complaint: none if it passes. */
export function mistakesOf(check: () => unknown): string[] {
  try {
    check();
    return [];
  } catch (error) {
    return (error as Error).message.split('\n');
  }
}
