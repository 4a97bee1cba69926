export { readIpawsFeed } from './ipaws/feed.ts';
export { readAlertList } from './nws/alert-list.ts';
