import { program } from 'commander';
import { AppError } from './app-error';
import { importMap } from './cli/import-map';
import { runWithDatabase } from './cli/run-with-database';
import { exitOnStartupError } from './startup-error';

program.name('npm run cli --').description("Operator commands. They read the server's settings from the environment.");

program
  .command('import-map')
  .description('replace the streets and named places that addresses and place search use')
  .argument('<file>', 'an OpenStreetMap extract (.osm.pbf)')
  .action((filePath: string) => runWithDatabase((database) => importMap(database, filePath)));

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof AppError) program.error(error.message);
  exitOnStartupError(error);
});
