import DeclineApplication from './DeclineApplication';
import PublisherReview from './PublisherReview';
import Verification from './Verification';

export default [
  { name: 'AdminVerification', component: Verification },
  { name: 'AdminPublisher', component: PublisherReview },
  { name: 'AdminDeclineApplication', component: DeclineApplication },
];
