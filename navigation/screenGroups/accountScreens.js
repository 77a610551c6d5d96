import AboutScreen from '../../screens/AboutScreen';
import ChangePasswordScreen from '../../screens/ChangePasswordScreen';
import DeleteAccountScreen from '../../screens/DeleteAccountScreen';
import DeleteOrganisationScreen from '../../screens/DeleteOrganisationScreen';
import ForgotPasswordScreen from '../../screens/ForgotPasswordScreen';
import InviteAcceptanceScreen from '../../screens/InviteAcceptanceScreen';
import LoginScreen from '../../screens/LoginScreen';
import OrganisationSettingsScreen from '../../screens/OrganisationSettingsScreen';
import ProfileScreen from '../../screens/ProfileScreen';
import RegistrationScreen from '../../screens/RegistrationScreen';
import ResetPasswordScreen from '../../screens/ResetPasswordScreen';
import SettingsScreen from '../../screens/SettingsScreen';

export const signedOutScreens = { Login: LoginScreen, Registration: RegistrationScreen };

/** Screens that an emailed link opens, whether or not someone is signed in. */
export const linkScreens = {
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  InviteAcceptance: InviteAcceptanceScreen,
};

export const settingsScreens = {
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const organisationScreens = {
  OrganisationSettings: OrganisationSettingsScreen,
  DeleteOrganisation: DeleteOrganisationScreen,
};
