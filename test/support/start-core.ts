import { type Core, createCore } from '@/store/core';

import {
  advanceTime,
  createEnvironment,
  type EnvironmentOptions,
  readStoredData,
  replaceRunningCore,
} from './environment';

/** Runs the store that `createSubject` builds on the real core, without rendering anything. */
export async function startCore<Subject>(
  createSubject: (core: Core) => Subject,
  options: EnvironmentOptions = {},
) {
  const environment = await createEnvironment(options);

  async function launchCore() {
    const core = createCore(environment.services);
    replaceRunningCore(core);
    const subject = createSubject(core);
    await core.session.restoreSession();
    await advanceTime();
    return { core, subject };
  }

  /** Kills the app and launches it on the same storage. */
  async function restartCore() {
    await readStoredData();
    return launchCore();
  }

  return { ...environment, ...(await launchCore()), restartCore };
}
