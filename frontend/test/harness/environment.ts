import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env';

/** React Native's test environment, with a real backend for each test file. */
export default class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.backend = fork(join(__dirname, 'backend.mts'), { execArgv: ['--import', 'tsx'] });
    this.stopped = once(this.backend, 'exit');
    const [url] = await Promise.race([once(this.backend, 'message'), this.stopped]);
    if (typeof url !== 'string') throw new Error('The backend did not start.');
    this.global.process.env.EXPO_PUBLIC_API_URL = url;
    this.global.nodeFetch = fetch;

    // The app's long timers, such as the cache's, would keep Jest from ending.
    this.timers = [];
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...given) => {
        const timer = globalThis[name](...given);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    this.timers?.forEach(clearTimeout);
    if (this.backend?.connected) this.backend.disconnect();
    await this.stopped;
    await super.teardown();
  }
}
