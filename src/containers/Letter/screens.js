import Letter from './Letter';

export default [{ name: 'Letter', component: Letter }];
