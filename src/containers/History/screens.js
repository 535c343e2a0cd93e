import History from './History';
import SentLetter from './SentLetter';

export default [
  { name: 'History', component: History, path: 'history' },
  { name: 'SentLetter', component: SentLetter },
];
