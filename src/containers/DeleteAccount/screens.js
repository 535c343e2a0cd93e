import DeleteAccount from './DeleteAccount';

export default [{ name: 'DeleteAccount', component: DeleteAccount }];
