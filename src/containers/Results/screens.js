import ActionResults from './ActionResults';

export default [{ name: 'ActionResults', component: ActionResults }];
