import '../fonts.css';
import './workbench.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import Workbench from './Workbench';

createRoot(document.getElementById('workbench')).render(
  <QueryClientProvider client={new QueryClient()}>
    <Workbench />
  </QueryClientProvider>,
);
