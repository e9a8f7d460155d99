/** Lets the tests of the calling block log errors, which otherwise fail a test. */
export function silenceConsoleErrors() {
  const logError = console.error;
  beforeEach(() => {
    console.error = jest.fn();
  });
  afterEach(() => {
    console.error = logError;
  });
}
