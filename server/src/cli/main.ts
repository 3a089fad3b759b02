#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import { readSettings } from '../settings';
import { COMMANDS } from './commands';

const HELP = `Usage: real-estate-plot <command>

${Object.entries(COMMANDS)
  .map(([name, { usage, does }]) => `  ${`${name} ${usage}`.padEnd(30)}${does}`)
  .join('\n')}

Settings, from the environment:

  PORT                          8080
  BIND_ADDRESS                  127.0.0.1
  DATA_DIR                      ./data, for the files and the SQLite database
  DATABASE_URL                  PostgreSQL, in place of SQLite
  PUBLIC_URL                    The address that shared links use
  TRUST_PROXY                   true, or the addresses of the proxies in front
  ADMIN_EMAIL, ADMIN_PASSWORD   The first employee, made when there are no users`;

async function main(argv: string[]): Promise<void> {
  const { values, positionals } = parseArgs({ args: argv, strict: false });
  const [name = 'help', ...args] = positionals;
  if (values.version) return console.log(version);
  if (values.help || values.h || name === 'help') return console.log(HELP);
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Error(`There is no command "${name}". See real-estate-plot --help.`);
  const [fewest, most] = command.takes;
  const flags = Object.entries(values);
  if (
    args.length < fewest ||
    args.length > most ||
    flags.some(([flag, on]) => flag !== command.flag || on !== true)
  ) {
    throw new Error(`Usage: real-estate-plot ${name} ${command.usage}`);
  }
  await command.run(readSettings(process.env), args, flags.length > 0);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
