/** Prints the result of `check`. A failure sets the exit status, and later checks still run. */
export function runCheck(description: string, check: () => void): void {
  try {
    check();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${(error as Error).message}\n`);
    process.exitCode = 1;
  }
}
