module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle-kit's migrations.js imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
