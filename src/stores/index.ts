export * from './appStores';
export * from './noteList';
export * from './notices';
export * from './overlays';
