import EventDetail from './EventDetail';
import EventEditor from './EventEditor';

export default [
  { name: 'Event', component: EventDetail, path: 'events/:eventId' },
  { name: 'EventEditor', component: EventEditor },
];
