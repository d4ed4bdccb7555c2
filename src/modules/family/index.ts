export { getNoticesQuery, useUnreadNoticeCount } from './family.queries';
export { NoticesScreen } from './screens/notices/notices.screen';
export { StatusScreen } from './screens/status/status.screen';
export { useDescribeNotice } from './use-describe-notice.hook';
