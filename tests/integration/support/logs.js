// firebase-functions copies the console methods on import, so this setup file must load first.
const expectations = [];

for (const methodName of ['warn', 'error']) {
  const printLog = console[methodName];
  console[methodName] = (...args) => {
    const expectation = expectations.find(({ pattern }) => pattern.test(args[0]));
    if (expectation) expectation.isLogged = true;
    else printLog(...args);
  };
}

afterEach(() => {
  const missingLogs = expectations.splice(0).filter(({ isLogged }) => !isLogged);
  expect(missingLogs).toEqual([]);
});

/** Requires the current test to log a warning or error that matches `pattern`, and hides it. */
export function expectLog(pattern) {
  expectations.push({ pattern, isLogged: false });
}
