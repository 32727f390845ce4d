import { z } from 'zod';
import { blobSettings, findBlobProblems } from './blobs';
import { coreSettings } from './core';
import { mediaSettings } from './media';
import { creditSettings, findCreditProblems } from './credit';
import { textsSettings, findTextsProblems } from './texts';
import { mailSettings, findMailProblems } from './mail';
import { callsSettings, findCallsProblems } from './calls';
import { operationsSettings } from './operations';

const configSchema = z.object({
  ...coreSettings,
  ...blobSettings,
  ...mediaSettings,
  ...creditSettings,
  ...textsSettings,
  ...mailSettings,
  ...callsSettings,
  ...operationsSettings,
});

/** Rules that span several settings. Each returns one line for each problem. */
const CROSS_SETTING_CHECKS = [
  findBlobProblems,
  findCreditProblems,
  findTextsProblems,
  findMailProblems,
  findCallsProblems,
];

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** The message has one line for each invalid setting, and never a value. */
export class ConfigError extends Error {}

/** Blank variables count as unset. */
export function loadConfig(environment: Environment): Config {
  const values: Record<string, string> = {};
  for (const [name, value] of Object.entries(environment)) {
    if (value?.trim()) {
      values[name] = value.trim();
    }
  }

  const result = configSchema.safeParse(values);
  const problemByName = new Map<string, string>();
  for (const issue of result.error?.issues ?? []) {
    const name = String(issue.path[0]);
    const reason = name in values ? issue.message : 'required';
    problemByName.set(name, `${name}: ${reason}`);
  }
  const problems = [
    ...problemByName.values(),
    ...CROSS_SETTING_CHECKS.flatMap(findProblems => findProblems(values)),
  ];
  if (!result.success || problems.length > 0) {
    throw new ConfigError(problems.join('\n'));
  }
  return result.data;
}
