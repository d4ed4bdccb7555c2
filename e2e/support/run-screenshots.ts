import { spawnSync } from 'node:child_process';

// Usage: npm run screenshots -- [file filter] [-g <title>] [--variant=<name>]...
const VARIANT_OPTION = '--variant=';

const args = process.argv.slice(2);
const hasVariant = args.some(arg => arg.startsWith(VARIANT_OPTION));
const playwrightArgs = (
  hasVariant ? args : [...args, `${VARIANT_OPTION}*`]
).map(arg => arg.replace(VARIANT_OPTION, '--project=screenshots-'));

const { status } = spawnSync('playwright', ['test', ...playwrightArgs], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
