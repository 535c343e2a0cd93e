import Discover from './Discover';
import PublisherProfile from './PublisherProfile';

export default [
  { name: 'Discover', component: Discover, path: 'discover' },
  {
    name: 'Publisher',
    component: PublisherProfile,
    path: 'publishers/:publisherId',
  },
];
