import Address from './Address';
import ProfilePrompt from './ProfilePrompt';

export default [
  { name: 'Address', component: Address, path: 'address' },
  { name: 'ProfilePrompt', component: ProfilePrompt },
];
