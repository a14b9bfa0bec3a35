export * from './format';
export * from './readBackup';
export * from './restoreBackup';
export * from './writeBackup';
