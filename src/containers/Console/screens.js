import ActionEditor from './ActionForm/ActionEditor';
import ApplicationForm from './ApplicationForm';
import ProfileForm from './ProfileForm';
import PublishConfirmation from './PublishConfirmation';
import PublisherConsole from './PublisherConsole';

export default [
  {
    name: 'PublisherConsole',
    component: PublisherConsole,
    path: 'console/:publisherId',
  },
  { name: 'PublisherApplication', component: ApplicationForm },
  { name: 'PublisherProfileForm', component: ProfileForm },
  { name: 'ActionEditor', component: ActionEditor },
  { name: 'PublishConfirmation', component: PublishConfirmation },
];
