import { createContext, use } from 'react';
import type { Services } from '../services';
import type { AppStores } from '../stores';

export type RunningApp = Services & AppStores;

export const AppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error('The app has not started.');
  return app;
}
