import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = { Dashboard: undefined; Catalogue: undefined; Settings: undefined };

export type Routes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email: string } | undefined;
  Connecting: undefined;
  BrandSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Brand: undefined;
  ServiceEditor: { id: string } | undefined;
  ServicePhotos: undefined;
  Starters: undefined;
  Import: undefined;
  /** A proposal that does not exist yet is created under this id at the first keystroke. */
  Wizard: { id: string };
  Detail: { id: string; tab?: 'activity' | 'services' | 'versions' };
  Insights: undefined;
  NeedsYou: undefined;
  Agenda: undefined;
  /** Any of the client's proposals. */
  Client: { id: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** Each screen's address, so that the browser's Back and Reload work. */
export const ADDRESSES = {
  Welcome: 'welcome',
  SignUp: 'sign-up',
  SignIn: 'sign-in',
  ResetPassword: 'reset-password',
  Connecting: 'connecting',
  BrandSetup: 'setup',
  Tabs: { screens: { Dashboard: '', Catalogue: 'catalogue', Settings: 'settings' } },
  Brand: 'brand',
  ServiceEditor: 'service/:id?',
  ServicePhotos: 'photos',
  Starters: 'starters',
  Import: 'import',
  Wizard: 'edit/:id',
  Detail: 'proposal/:id',
  Insights: 'insights',
  NeedsYou: 'needs-you',
  Agenda: 'agenda',
  Client: 'client/:id',
};

/** `first` lies under whichever screen an address names. */
export const linkingOver = (first: 'Welcome' | 'Tabs'): LinkingOptions<Routes> => ({
  prefixes: [],
  config: { path: 'app', initialRouteName: first, screens: ADDRESSES },
});
