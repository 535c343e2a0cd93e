import Action from './Action';
import ContactBrowser from './ContactBrowser';
import SignPetition from './SignPetition';

export default [
  { name: 'Action', component: Action, path: 'actions/:actionId' },
  { name: 'ContactBrowser', component: ContactBrowser },
  { name: 'SignPetition', component: SignPetition },
];
