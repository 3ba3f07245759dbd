import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/**/*.tables.ts',
  out: './src/database/migrations',
});
