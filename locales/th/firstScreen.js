import { mergeTexts } from '../mergeTexts.js';
import copying from './copying.js';
import home from './home.js';
import kit from './kit.js';
import orders from './orders.js';
import shell from './shell.js';

/** The texts of Sign-in and Home. The app fetches the others with the later screens. */
export default mergeTexts([kit, shell, home, orders, copying]);
