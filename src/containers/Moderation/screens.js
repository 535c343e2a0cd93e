import AdminReports from './AdminReports';
import Report from './Report';

export default [
  { name: 'AdminReports', component: AdminReports },
  { name: 'Report', component: Report },
];
