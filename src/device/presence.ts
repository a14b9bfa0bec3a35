import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Observable, Presence } from '../types';

const presenceOf = (status: AppStateStatus): Presence =>
  status === 'background' || status === 'inactive' ? status : 'active';

export function watchPresence(): Observable<Presence> {
  const store = createStore(() => presenceOf(AppState.currentState));
  AppState.addEventListener('change', (status) => store.setState(presenceOf(status)));
  return store;
}
