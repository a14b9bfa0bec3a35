import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeHost } from '../../dev/node/nodeHost';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';

const inUse = [];

/** A simulated phone on real SQLite. With `storageOf`, it starts from a copy of that folder. */
export function newPhone(conditions = {}, storageOf = null) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sayleaf-'));
  if (storageOf) fs.cpSync(storageOf, folder, { recursive: true });
  const host = createNodeHost(folder);
  const phone = createSimulatedPhone(host);
  phone.set({ autoSpeak: false, unlock: 'pass', ...conditions });
  inUse.push({ host, folder });
  return { phone, host, folder };
}

export function discardPhones() {
  for (const { host, folder } of inUse.splice(0)) {
    host.sql.close();
    fs.rmSync(folder, { recursive: true });
  }
}

/** Makes each write for which `shouldFail` holds fail as on a full disk. Gives a function that mends it. */
export function failWrites({ host }, shouldFail = () => true) {
  const spies = ['run', 'exec'].map((method) => {
    const real = host.sql[method];
    return jest.spyOn(host.sql, method).mockImplementation(async (statement, params) => {
      if (!/^(ROLLBACK|PRAGMA)/.test(statement) && shouldFail(statement))
        throw new Error('database or disk is full');
      return real(statement, params);
    });
  });
  return () => spies.forEach((spy) => spy.mockRestore());
}

/** The names of the phone's files that hold this text. */
export function filesHolding({ folder }, text) {
  return fs.readdirSync(folder, { recursive: true }).filter((name) => {
    const file = path.join(folder, name);
    return fs.statSync(file).isFile() && fs.readFileSync(file).includes(text);
  });
}
