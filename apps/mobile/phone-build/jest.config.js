module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/phone-build'],
  // With an empty Metro cache, exporting both bundles takes minutes.
  testTimeout: 900_000,
};
