import { createInterface } from 'node:readline';

/** Any answer but "yes" is a refusal, and so is the end of the input. */
export async function askConfirmation(warning: string): Promise<boolean> {
  const terminal = createInterface({
    input: process.stdin,
    output: process.stdout,
    prompt: 'Type "yes" to continue: ',
  });
  console.log(warning);
  terminal.prompt();
  const answer = await new Promise<string>((resolve) =>
    terminal.once('line', resolve).once('close', () => resolve('')),
  );
  terminal.close();
  return answer.trim().toLowerCase() === 'yes';
}
