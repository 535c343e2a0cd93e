import EventDetail from './EventDetail';
import EventForm from './EventForm';

export default [
  { name: 'Event', component: EventDetail, path: 'events/:eventId' },
  { name: 'EventForm', component: EventForm },
];
