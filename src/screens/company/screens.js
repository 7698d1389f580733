import { CompanySettingsScreen } from './CompanySettingsScreen';
import { CompanySetupScreen } from './CompanySetupScreen';

export const companyScreens = {
  CompanySetup: { component: CompanySetupScreen, roles: ['admin'] },
  CompanySettings: { component: CompanySettingsScreen, roles: ['admin'] },
};
