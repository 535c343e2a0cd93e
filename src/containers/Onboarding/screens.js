import Onboarding from './Onboarding';
import SuggestedPublishers from './SuggestedPublishers';

export default [
  { name: 'Onboarding', component: Onboarding },
  { name: 'SuggestedPublishers', component: SuggestedPublishers },
];
