// npm run build:web: the browser build, with the Supabase settings of the environment or of `.env`.
import { exportApp } from './exportApp';

console.log('Building…');
void exportApp('web', 'dist').then(() => console.log('The browser build is in dist/'));
