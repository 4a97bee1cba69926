import { openStore } from './open-store';

// Imported first of all, so that a browser opens the database while the rest of the app's code runs.
openStore();
