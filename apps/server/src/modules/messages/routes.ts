export { countUnread, getThread, listMessages, listThreads } from './read';
export { markRead, sendMessage, setNudges } from './send';
