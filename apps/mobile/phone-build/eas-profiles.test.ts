import easConfig from '../eas.json';

const profiles = Object.entries(easConfig.build);

test('only the development profile contains the development client', () => {
  expect(profiles.filter(([, profile]) => profile.developmentClient).map(([name]) => name)).toEqual(['development']);
});

test.each(profiles)('the %s profile reads the EAS environment of the same name', (name, profile) => {
  expect(profile.environment).toBe(name);
});

test('EAS increments the build number of each store build', () => {
  expect(easConfig).toMatchObject({
    cli: { appVersionSource: 'remote' },
    build: { production: { autoIncrement: true } },
  });
});
