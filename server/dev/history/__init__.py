"""A month of finished jobs for the console. `npm run dev` seeds it, and test servers do not."""
