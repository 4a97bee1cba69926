export { readIpawsFeed } from '../sources/ipaws/feed.ts';
export { readAlertList } from '../sources/nws/alert-list.ts';
