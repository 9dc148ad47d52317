import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {DevPage} from './DevPage';

const client = new QueryClient({
  defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always'}},
});

createRoot(document.getElementById('root') ?? document.body).render(
  <QueryClientProvider client={client}>
    <DevPage />
  </QueryClientProvider>,
);
