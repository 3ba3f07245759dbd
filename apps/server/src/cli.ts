import { program } from 'commander';
import { AppError } from './app-error';
import { askConfirmation } from './cli/ask-confirmation';
import { importMap } from './cli/import-map';
import { issueCode } from './cli/issue-code';
import { releaseImei } from './cli/release-imei';
import { requireSetting } from './cli/require-setting';
import { runWithDatabase } from './cli/run-with-database';
import { exitOnStartupError } from './startup-error';

program
  .name('npm run cli --')
  .description("Operator commands. They read the server's settings from the environment.")
  .showHelpAfterError();

program
  .command('import-map')
  .description('replace the streets and named places that addresses and place search use')
  .argument('<file>', 'an OpenStreetMap extract (.osm.pbf)')
  .action((filePath: string) => runWithDatabase((database) => importMap(database, filePath)));

program
  .command('issue-code')
  .summary('print a sign-in code, for when mail is down or an account is locked')
  .description(
    'Print a sign-in code, cancel earlier codes and unlock the account. ' +
      "The code gives access to a child's location, so first make sure who is asking.",
  )
  .argument('<email>', "the account's e-mail address")
  .action((emailAddress: string) => {
    const secretKey = requireSetting(process.env, 'SECRET_KEY');
    return runWithDatabase(async (database) =>
      console.log(await issueCode({ database, secretKey }, emailAddress, new Date())),
    );
  });

program
  .command('release-imei')
  .description("unbind a wrongly claimed watch and erase the claiming family's records of it")
  .argument('<imei...>', '15 digits, with or without spaces and dashes')
  .option('-y, --yes', 'do not ask for confirmation')
  .action((imeiParts: string[], { yes }: { yes?: true }) =>
    runWithDatabase(async (database) =>
      console.log(await releaseImei(database, imeiParts.join(''), async (warning) => yes ?? askConfirmation(warning))),
    ),
  );

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof AppError) program.error(error.message);
  exitOnStartupError(error);
});
