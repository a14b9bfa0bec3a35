export * from './achievementTable';
export * from './achievements';
export * from './ledger';
export * from './report';
export * from './tally';
