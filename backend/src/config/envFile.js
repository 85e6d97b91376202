import { existsSync, readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { Refusal } from '../refusal.js';
import { ESCAPE_PASSWORD } from './settings.js';

/** Adds the file's settings to those of the environment, which win. */
export function loadEnvFile(env, file = '.env') {
  if (!existsSync(file)) return;
  const text = readFileSync(file, 'utf8');
  const settings = dotenv.parse(text);
  // dotenv takes a # for the start of a comment even in the middle of a password.
  const uncut = dotenv.parse(text.replace(/(?<=[^\s'"])#/g, '%23'));
  const cut = Object.keys(settings).find(
    (name) => name.endsWith('_URL') && !env[name] && settings[name] !== uncut[name],
  );
  if (cut) {
    throw new Refusal(400, 'bad_settings', `${cut} in ${file} has a # in it. ${ESCAPE_PASSWORD}`);
  }
  dotenv.populate(env, settings);
}
