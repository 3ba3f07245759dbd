// Loading the router takes about a second per test file, and a `.test.ts` file renders no screen.
if (expect.getState().testPath?.endsWith('.tsx')) require('./setup-screen-test');
