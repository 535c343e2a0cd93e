import AdminConsole from './AdminConsole';

export default [{ name: 'AdminConsole', component: AdminConsole }];
