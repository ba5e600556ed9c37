// The screens behind sign-in. A browser gets them, and the libraries that only they use, as a second script.
export { ImportScreen } from './catalogue/ImportScreen';
export { ServiceEditorScreen } from './catalogue/ServiceEditorScreen';
export { ServicePhotosScreen } from './catalogue/ServicePhotosScreen';
export { AgendaScreen } from './dashboard/AgendaScreen';
export { ClientScreen } from './dashboard/ClientScreen';
export { NeedsYouScreen } from './dashboard/NeedsYouScreen';
export { BrandScreen } from './onboarding/BrandScreen';
export { StartersScreen } from './onboarding/StartersScreen';
export { DetailScreen } from './proposal/DetailScreen';
export { WizardScreen } from './proposal/WizardScreen';
export { InsightsScreen } from './tabs/InsightsScreen';
export { TabNavigator } from './tabs/TabNavigator';
