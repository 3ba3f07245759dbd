if (expect.getState().testPath?.endsWith('.tsx')) {
  // Loading the router takes about a second per test file, and a `.test.ts` file renders no screen.
  require('./setup-screen-test');
} else {
  // A pending real timer, such as a request's timeout, would keep the worker process alive.
  jest.useFakeTimers();
}
