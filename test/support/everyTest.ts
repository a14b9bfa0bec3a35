import * as fc from 'fast-check';
import { discardPhones } from './phones';

fc.configureGlobal({ seed: 20270312 });

beforeEach(() => {
  globalThis.setTimeZone?.('Europe/Berlin');
  jest.setSystemTime(new Date(2027, 2, 12, 9, 30));
});

afterEach(() => {
  jest.clearAllTimers();
  discardPhones();
});
