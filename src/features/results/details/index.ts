/** One entry point, because a module that two lazy chunks share is downloaded at start-up. */
export { DetailsSheet } from './DetailsSheet';
export { EntryValues } from './EntryValues';
