import * as screens from './account-screens';

/** The screens behind sign-in, or undefined while a browser is fetching them. A phone has them in its bundle. */
export const useAccountScreens = (_hasStarted: boolean): typeof screens | undefined => screens;
