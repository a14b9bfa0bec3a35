export * from './NoticeSlot';
