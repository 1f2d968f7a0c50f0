import { inspectImport } from './inspect-import';

// npm runs a script in the package root and stores the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

void inspectImport(process.argv.slice(2), workingDirectory).then((output) => {
  output.outputLines.forEach((line) => process.stdout.write(`${line}\n`));
  output.errorLines.forEach((line) => process.stderr.write(`${line}\n`));
  process.exitCode = output.exitCode;
});
