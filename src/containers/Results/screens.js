import ActionResults from './ActionResults';

export default [
  {
    name: 'ActionResults',
    component: ActionResults,
    path: 'actions/:actionId/results',
  },
];
