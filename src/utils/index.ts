export * from './async';
export * from './calendar';
export * from './failures';
export * from './format';
export * from './limits';
export * from './lists';
