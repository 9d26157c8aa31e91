/** Runs every check, even after one has thrown, and gives each line of their complaints once. */
export function mistakesOf(checks: (() => unknown)[]): string[] {
  const mistakes = checks.flatMap((check) => {
    try {
      check();
      return [];
    } catch (error) {
      return (error as Error).message.split('\n');
    }
  });
  return [...new Set(mistakes)];
}
