import * as z from 'zod';

// Zod would compile its checks with eval, which the page's content policy forbids and Hermes runs slowly.
z.config({ jitless: true });
