import { registerRootComponent } from 'expo';

import { loadLanguage } from './language';

/** Until the words are here the page keeps its own message, which offers a reload. */
export const showApp = (App) => loadLanguage().then(() => registerRootComponent(App));
