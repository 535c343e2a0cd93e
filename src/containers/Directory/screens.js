import AdminDirectory from './AdminDirectory';
import EditOfficial from './EditOfficial';
import MyOfficials from './MyOfficials';
import OfficialContacts from './OfficialContacts';

export default [
  { name: 'MyOfficials', component: MyOfficials, path: 'officials' },
  { name: 'OfficialContacts', component: OfficialContacts },
  { name: 'AdminDirectory', component: AdminDirectory },
  { name: 'EditOfficial', component: EditOfficial },
];
