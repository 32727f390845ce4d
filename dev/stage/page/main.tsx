import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { loadFonts } from '../loadFonts';
import { Stage } from './Stage';
import './controls.css';
import './layout.css';

// The rig is on loopback, so it is reachable while the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    mutations: { networkMode: 'always' },
    queries: { networkMode: 'always' },
  },
});

await loadFonts();
createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Stage />
  </QueryClientProvider>,
);
